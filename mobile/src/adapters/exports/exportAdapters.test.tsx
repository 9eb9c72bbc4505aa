import { createFakeAdapters } from '@mastrino/dev/adapters/fakeAdapters';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { createExportAdapters } from '.';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///font.ttf' }) }) },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({ base64: async () => btoa(uri) })),
}));

const { pdfPrinter, shareSheet } = createExportAdapters();
const FILE = {
  uri: 'file:///cache/Work%20summary.pdf',
  fileName: 'Work summary.pdf',
  mimeType: 'application/pdf',
};

function defineIosShareTests() {
  it.each([
    [true, 'completed'],
    [false, 'cancelled'],
  ])("turns the system's completion flag %j into %j", async (success, expectedOutcome) => {
    jest.mocked(Share.open).mockResolvedValue({ success, message: '' });

    expect(await shareSheet.shareFile(FILE)).toBe(expectedOutcome);
  });

  it('passes the URI and disables failOnCancel', async () => {
    jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' });
    await shareSheet.shareFile(FILE);
    expect(Share.open).toHaveBeenLastCalledWith(
      expect.objectContaining({ url: FILE.uri, failOnCancel: false }),
    );
  });
}

function defineAndroidShareTests() {
  it('resolves with an unknown outcome', async () => {
    expect(await shareSheet.shareFile(FILE)).toBe('unknown');
  });

  it('passes the content type', async () => {
    await shareSheet.shareFile(FILE);
    expect(shareAsync).toHaveBeenLastCalledWith(
      FILE.uri,
      expect.objectContaining({ mimeType: FILE.mimeType }),
    );
  });
}

describe('shareSheet', () => {
  describe(
    `on ${Platform.OS}`,
    Platform.OS === 'ios' ? defineIosShareTests : defineAndroidShareTests,
  );

  it('rejects when the system reports an error', async () => {
    jest.mocked(Share.open).mockRejectedValueOnce(new Error('Failed on ios'));
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Failed on android'));

    await expect(shareSheet.shareFile(FILE)).rejects.toThrow(`Failed on ${Platform.OS}`);
  });
});

describe('pdfPrinter', () => {
  async function printSample() {
    const { disk, cacheFiles } = createFakeAdapters();
    const uri = 'file:///cache/Print/uuid.pdf';
    await disk.writeFile(uri, new Uint8Array(1));
    jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });
    await pdfPrinter.printToFile('<p>Sample</p>', cacheFiles, 'exports/Sample.pdf');
    return [...disk.files.keys()];
  }

  it('prints on A4 at a fixed text size', async () => {
    await printSample();

    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: '<p>Sample</p>',
      width: 595,
      height: 842,
      margins: { top: 44, right: 44, bottom: 44, left: 44 },
      textZoom: 100,
    });
  });

  it('moves the printed file to the given path', async () => {
    expect(await printSample()).toEqual(['file:///cache/exports/Sample.pdf']);
  });

  it('inlines the local copy of each font', async () => {
    expect(await pdfPrinter.loadStyles()).toContain(
      `url(data:font/ttf;base64,${btoa('file:///font.ttf')})`,
    );
  });

  it('sets the margins in CSS on Android only, so that iOS does not apply them twice', async () => {
    expect((await pdfPrinter.loadStyles()).includes('@page')).toBe(Platform.OS === 'android');
  });
});
