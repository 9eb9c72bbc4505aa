import { viewDocument } from '@react-native-documents/viewer';

export interface DocumentViewer {
  /** Quick Look on iOS, and the user's PDF app on Android. Rejects if there is none. */
  openPdf(uri: string): Promise<unknown>;
}

export const systemDocumentViewer: DocumentViewer = {
  openPdf: (uri) => viewDocument({ uri, mimeType: 'application/pdf' }),
};
