import { viewDocument } from '@react-native-documents/viewer';

export interface DocumentViewer {
  /** Quick Look on iOS, and the user's PDF app on Android. Rejects if there is none. */
  openPdf(uri: string, title?: string): Promise<unknown>;
}

export const systemDocumentViewer: DocumentViewer = {
  openPdf: (uri, title) => viewDocument({ uri, mimeType: 'application/pdf', headerTitle: title }),
};
