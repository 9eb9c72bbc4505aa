import type { AttachmentAdapters } from '@mastrino/mobile/src/adapters/attachments';
import type { Camera } from '@mastrino/mobile/src/adapters/attachments/camera';
import type { PickedFile } from '@mastrino/mobile/src/adapters/attachments/filePicker';
import type { FileStore } from '@mastrino/mobile/src/adapters/attachments/fileStore';
import { systemImageCodec } from '@mastrino/mobile/src/adapters/attachments/imageCodec';
import type { MediaClient } from '@mastrino/mobile/src/adapters/attachments/mediaClient';
import axios from 'axios';
import { attachmentSwitchStore } from './attachmentSwitchStore';
import { FakeBrowserFileStore, fetchBlob } from './FakeBrowserFileStore';
import { FakeViewfinder } from './FakeViewfinder';

const fakeBrowserCamera: Camera = {
  requestPermission: () => Promise.resolve(!attachmentSwitchStore.getState().isCameraDenied),
  openSettings() {
    const isAllowed = confirm('Stand-in for the system settings: let Mastrino use the camera?');
    attachmentSwitchStore.setState({ isCameraDenied: !isAllowed });
    return Promise.resolve();
  },
  Viewfinder: FakeViewfinder,
};

function openFileChooser(accept: string): Promise<PickedFile[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', multiple: true, hidden: true, accept });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const files = Array.from(input.files ?? []);
      resolve(files.map((file) => ({ uri: URL.createObjectURL(file), name: file.name })));
      input.remove();
    };
    input.click();
  });
}

function createFakeBrowserMediaClient(serverUrl: string, cacheFiles: FileStore): MediaClient {
  const http = axios.create({ baseURL: serverUrl });
  return {
    async uploadFile({ path, ...config }, fileUri) {
      const { status, data } = await http.put<string>(path, await fetchBlob(fileUri), {
        ...config,
        responseType: 'text',
        validateStatus: null,
      });
      return { status, body: data };
    },
    async downloadFile({ path, ...config }, cachePath, onProgress) {
      const { data } = await http.get<Blob>(path, {
        ...config,
        responseType: 'blob',
        onDownloadProgress: ({ loaded }) => onProgress(loaded),
      });
      await cacheFiles.moveFile(URL.createObjectURL(data), cachePath);
    },
  };
}

async function openPdfInTab(uri: string): Promise<void> {
  open(URL.createObjectURL(new Blob([await fetchBlob(uri)], { type: 'application/pdf' })));
}

export function createPreviewAttachmentAdapters(serverUrl: string): AttachmentAdapters {
  const cacheFiles = new FakeBrowserFileStore('cache-files');
  return {
    documentFiles: new FakeBrowserFileStore('document-files'),
    cacheFiles,
    camera: fakeBrowserCamera,
    filePicker: {
      pickImages: () => openFileChooser('image/*'),
      pickDocuments: () => openFileChooser('application/pdf,image/*'),
    },
    imageCodec: systemImageCodec,
    mediaClient: createFakeBrowserMediaClient(serverUrl, cacheFiles),
    documentViewer: { openPdf: openPdfInTab },
  };
}
