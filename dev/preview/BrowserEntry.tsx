import { FakeShareSheet } from '../adapters/exports/FakeShareSheet';
import { createPreviewAdapters } from '../adapters/previewAdapters';
import { emulatePhoneBehaviour } from './emulatePhoneBehaviour';
import { PreviewFrame } from './PreviewFrame';
import { SERVER_URL } from './serverControl';

emulatePhoneBehaviour();

const adapters = createPreviewAdapters(SERVER_URL);

export default function BrowserEntry() {
  return (
    <PreviewFrame adapters={adapters}>
      <FakeShareSheet />
    </PreviewFrame>
  );
}
