import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** A temporary copy of a file. The pickers' own size and media type may be missing or wrong. */
export interface PickedFile {
  uri: string;
  name: string;
}

/** Neither picker needs a permission. Cancelling resolves with an empty list. */
export interface FilePicker {
  pickImages(maxCount: number): Promise<PickedFile[]>;
  /** Offers PDFs and images. */
  pickDocuments(): Promise<PickedFile[]>;
}

export const systemFilePicker: FilePicker = {
  async pickImages(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return (assets ?? []).map(({ uri, fileName }) => ({
      uri,
      name: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
    }));
  },

  async pickDocuments() {
    const { assets } = await getDocumentAsync({
      type: ['application/pdf', 'image/*'],
      multiple: true,
    });
    return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
  },
};
