import { viewDocument } from '@react-native-documents/viewer';
import { render, screen } from '@testing-library/react-native';
import { CameraView, type CameraCapturedPicture } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createRef } from 'react';
import { createAttachmentAdapters } from '.';
import type { ViewfinderHandle } from './camera';

jest.mock('@react-native-documents/viewer', () => ({ viewDocument: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const adapters = createAttachmentAdapters('https://api.example');
const request = {
  path: '/media/id-1',
  headers: { Authorization: 'Bearer token-1' },
  signal: new AbortController().signal,
};

afterEach(() => jest.restoreAllMocks());

it('uploads straight from the file, with a PUT in a foreground session', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockImplementation();
  await adapters.mediaClient.uploadFile(request, 'file:///photo.jpg');
  expect(upload.mock.contexts).toMatchObject([{ uri: 'file:///photo.jpg' }]);
  expect(upload.mock.lastCall).toMatchObject([
    'https://api.example/media/id-1',
    { httpMethod: 'PUT', sessionType: 'foreground', headers: request.headers },
  ]);
});

it('downloads to the given path in cacheFiles', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    const file = new File(destination.uri);
    file.write('abc');
    return file;
  });
  await adapters.mediaClient.downloadFile(request, 'attachments/user-1/download', () => {});
  expect(await adapters.cacheFiles.getSize('attachments/user-1/download')).toBe(3);
});

it("copies the user's original behind a content URI instead of moving it", async () => {
  const copy = jest.spyOn(File.prototype, 'copy').mockResolvedValue();
  await adapters.cacheFiles.moveFile('content://media/1', 'import');
  expect(copy.mock.contexts).toMatchObject([{ uri: 'content://media/1' }]);
});

it.each(['pickImages', 'pickDocuments'] as const)('%s is empty after a cancel', async (method) => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await adapters.filePicker[method](30)).toEqual([]);
});

it('names a library image after its URI when the picker gives no name', async () => {
  const assets = [{ uri: 'file:///cache/A1.heic', fileName: null, width: 1, height: 1 }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  expect(await adapters.filePicker.pickImages(30)).toMatchObject([{ name: 'A1.heic' }]);
});

it('gives the document viewer the media type, by which Android chooses an app', async () => {
  await adapters.documentViewer.openPdf('file:///a.pdf');
  expect(viewDocument).toHaveBeenCalledWith({ uri: 'file:///a.pdf', mimeType: 'application/pdf' });
});

describe('the viewfinder', () => {
  const ref = createRef<ViewfinderHandle>();
  const picture = { uri: 'file:///1.jpg', width: 3, height: 4, format: 'jpg' } as const;
  const mockCapture = (result: Partial<CameraCapturedPicture>) =>
    jest
      .spyOn(CameraView.prototype, 'takePictureAsync')
      .mockResolvedValue(result as CameraCapturedPicture);

  beforeEach(() => {
    const { Viewfinder } = adapters.camera;
    render(<Viewfinder ref={ref} kind="scan" isTorchOn onReady={jest.fn()} onError={jest.fn()} />);
  });

  it('switches the torch on', () => {
    expect(screen.UNSAFE_getByType(CameraView).props.enableTorch).toBe(true);
  });

  it("resolves with the picture's URI", async () => {
    mockCapture(picture);
    expect(await ref.current?.takePicture()).toBe(picture.uri);
  });

  it('rejects when the camera could not write the file', async () => {
    mockCapture({ ...picture, uri: undefined });
    await expect(ref.current?.takePicture()).rejects.toThrow('no uri');
  });

  it('compresses the picture, so that a large sensor stays below the size limit', async () => {
    const takePictureAsync = mockCapture(picture);
    await ref.current?.takePicture();
    expect(takePictureAsync).toHaveBeenCalledWith({ quality: 0.9 });
  });
});
