import { createDeviceAdapters } from '@mastrino/mobile/src/adapters';
import { previewBilling } from '../adapters/billing/previewBilling';
import { PreviewFrame } from './PreviewFrame';
import { SERVER_URL } from './serverControl';

/** A development build uses the real device. Only the store is faked. */
const adapters = { ...createDeviceAdapters(SERVER_URL), billing: previewBilling };

export default function PhoneEntry() {
  return <PreviewFrame adapters={adapters} />;
}
