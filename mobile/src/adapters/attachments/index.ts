import { Paths } from 'expo-file-system';
import { systemCamera, type Camera } from './camera';
import { systemDocumentViewer, type DocumentViewer } from './documentViewer';
import { systemFilePicker, type FilePicker } from './filePicker';
import { createFileStore, type FileStore } from './fileStore';
import { systemImageCodec, type ImageCodec } from './imageCodec';
import { createMediaClient, type MediaClient } from './mediaClient';

export interface AttachmentAdapters {
  /** Kept until the app deletes them. */
  documentFiles: FileStore;
  /** The system may delete these when storage runs low. */
  cacheFiles: FileStore;
  camera: Camera;
  filePicker: FilePicker;
  imageCodec: ImageCodec;
  mediaClient: MediaClient;
  documentViewer: DocumentViewer;
}

export function createAttachmentAdapters(serverUrl: string): AttachmentAdapters {
  return {
    documentFiles: createFileStore(Paths.document),
    cacheFiles: createFileStore(Paths.cache),
    camera: systemCamera,
    filePicker: systemFilePicker,
    imageCodec: systemImageCodec,
    mediaClient: createMediaClient(serverUrl),
    documentViewer: systemDocumentViewer,
  };
}
