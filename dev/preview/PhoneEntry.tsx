import { createDeviceAdapters } from '@mastrino/mobile/src/adapters';
import { createPreviewBillingAdapters } from '../adapters/billing/previewAdapters';
import { PreviewFrame } from './PreviewFrame';
import { SERVER_URL } from './serverControl';

/** A development build uses the real device. Only the store is faked. */
const adapters = { ...createDeviceAdapters(SERVER_URL), ...createPreviewBillingAdapters() };

export default function PhoneEntry() {
  return <PreviewFrame adapters={adapters} />;
}
