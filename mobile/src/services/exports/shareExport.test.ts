import { LIMITS } from '@mastrino/core';
import { createFakeAdapters } from '@mastrino/dev/adapters/fakeAdapters';
import JSZip from 'jszip';
import { FileUnavailableError } from '../attachments/FileUnavailableError';
import { createDocumentLocale } from '../documents/documentLocale';
import { buildSnapshot } from '../documents/testing/snapshotBuilders';
import { EXPORT_RETENTION_MS } from './exportStaging';
import type { ExportTask } from './exportTask';
import { shareClientExport } from './shareExport';

const STEM = 'Work summary - Bar Centrale - 2027-01';
const SNAPSHOT = buildSnapshot({
  jobs: [
    {
      title: 'Boiler',
      attachments: [
        { id: 'before', fileName: 'before.jpg' },
        { id: 'after', fileName: 'after.jpg' },
      ],
    },
  ],
});

function setUpTask({ unavailableId }: { unavailableId?: string } = {}) {
  const adapters = createFakeAdapters();
  const { disk, documentFiles, cacheFiles, shareSheet } = adapters;
  const controller = new AbortController();
  const task = {
    adapters,
    attachments: {
      ensureLocalFile: jest.fn(async (id, options) => {
        options?.onProgress?.(0.5);
        if (id === unavailableId || options?.signal?.aborted)
          throw new FileUnavailableError('offline');
        await disk.writeFile(documentFiles.getUri(id), Buffer.from(id));
        return id;
      }),
    },
    locale: createDocumentLocale('en', 'EUR'),
    signal: controller.signal,
    onProgress: jest.fn(),
    confirmMissingAttachments: jest.fn().mockResolvedValue(true),
  } satisfies ExportTask;

  return {
    task,
    controller,
    disk,
    shareSheet,
    listCachedUris: () =>
      [...disk.files.keys()].filter((uri) => uri.startsWith(cacheFiles.getUri(''))),
    readSharedZip: async () => JSZip.loadAsync(await disk.readFile(shareSheet.sharedFiles[0].uri)),
  };
}

afterEach(() => jest.restoreAllMocks());

describe('sharing', () => {
  it.each([
    ['pdf', '.pdf', 'application/pdf'],
    ['excel', '.xlsx', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
    ['zip', '.zip', 'application/zip'],
  ] as const)(
    'offers the %s file, and leaves nothing else in the cache',
    async (format, extension, mimeType) => {
      const { task, shareSheet, listCachedUris } = setUpTask();

      await shareClientExport(task, SNAPSHOT, format);

      expect(listCachedUris()).toHaveLength(1);
      expect(shareSheet.sharedFiles).toEqual([
        { uri: listCachedUris()[0], fileName: STEM + extension, mimeType },
      ]);
    },
  );

  it("prints the snapshot's issue date", async () => {
    const { task } = setUpTask();
    const issuedAt = new Date(2026, 9, 1).getTime();

    await shareClientExport(task, { ...SNAPSHOT, issuedAt }, 'pdf');

    expect(task.adapters.pdfPrinter.printedMarkup[0]).toContain('Issued 1 October 2026');
  });

  it.each(['completed', 'unknown', 'cancelled'] as const)(
    'resolves with the outcome %j',
    async (outcome) => {
      const { task, shareSheet } = setUpTask();
      shareSheet.outcome = outcome;
      expect(await shareClientExport(task, SNAPSHOT, 'pdf')).toBe(outcome);
    },
  );

  it.each([
    ['completed', 1],
    ['unknown', 1],
    ['cancelled', 0],
  ] as const)('with the outcome %j keeps %d file', async (outcome, expectedFileCount) => {
    const { task, shareSheet, listCachedUris } = setUpTask();
    shareSheet.outcome = outcome;

    await shareClientExport(task, SNAPSHOT, 'pdf');
    expect(listCachedUris()).toHaveLength(expectedFileCount);
  });

  it.each([
    ['keeps', EXPORT_RETENTION_MS, 2],
    ['deletes', EXPORT_RETENTION_MS + 1, 1],
  ])('%s a shared file that is %d ms old', async (_action, ageMs, expectedFileCount) => {
    const { task, listCachedUris } = setUpTask();
    const getNow = jest.spyOn(Date, 'now').mockReturnValue(1000);
    await shareClientExport(task, SNAPSHOT, 'pdf');

    getNow.mockReturnValue(1000 + ageMs);
    await shareClientExport(task, SNAPSHOT, 'pdf');

    expect(listCachedUris()).toHaveLength(expectedFileCount);
  });
});

describe('an attachment that cannot be downloaded', () => {
  it('is reported with its reason', async () => {
    const { task } = setUpTask({ unavailableId: 'before' });
    await shareClientExport(task, SNAPSHOT, 'zip');
    expect(task.confirmMissingAttachments.mock.lastCall).toMatchObject([
      [{ attachment: { id: 'before' }, reason: 'offline' }],
    ]);
  });

  it('stops the export if the user declines', async () => {
    const { task, shareSheet } = setUpTask({ unavailableId: 'before' });
    task.confirmMissingAttachments.mockResolvedValue(false);

    expect(await shareClientExport(task, SNAPSHOT, 'zip')).toBe('cancelled');
    expect(shareSheet.sharedFiles).toEqual([]);
  });

  it('is named inside the package if the user continues', async () => {
    const { task, readSharedZip } = setUpTask({ unavailableId: 'before' });

    await shareClientExport(task, SNAPSHOT, 'zip');

    const zip = await readSharedZip();
    expect(zip.file(/\.jpg$/).map((file) => file.name)).toEqual([
      'attachments/2027-01-08 Boiler - after.jpg',
    ]);
    expect(await zip.files['Missing attachments.txt'].async('text')).toContain(
      '2027-01-08 Boiler - before.jpg',
    );
  });

  it('does not block a PDF', async () => {
    const { task } = setUpTask({ unavailableId: 'before' });

    expect(await shareClientExport(task, SNAPSHOT, 'pdf')).toBe('completed');
    expect(task.attachments.ensureLocalFile).not.toHaveBeenCalled();
  });
});

describe('cancellation', () => {
  it.each(['downloading', 'writingDocuments', 'packing'])(
    'while %s shares nothing and leaves no file',
    async (stage) => {
      const { task, controller, shareSheet, listCachedUris } = setUpTask();
      task.onProgress.mockImplementation((progress) => {
        if (progress?.stage === stage && progress.fraction !== undefined) controller.abort();
      });

      expect(await shareClientExport(task, SNAPSHOT, 'zip')).toBe('cancelled');
      expect(task.confirmMissingAttachments).not.toHaveBeenCalled();
      expect(shareSheet.sharedFiles).toEqual([]);
      expect(listCachedUris()).toEqual([]);
    },
  );
});

describe('failures', () => {
  it('reports a disk that fills up while packing, and leaves no file', async () => {
    const { task, disk, listCachedUris } = setUpTask();
    task.onProgress.mockImplementation((progress) => (disk.isFull = progress?.stage === 'packing'));

    await expect(shareClientExport(task, SNAPSHOT, 'zip')).rejects.toThrow('exports.writeFailed');
    expect(listCachedUris()).toEqual([]);
  });

  it('reports a share sheet that fails', async () => {
    const { task, shareSheet } = setUpTask();
    shareSheet.onOpen = () => Promise.reject(new Error('activityError'));

    await expect(shareClientExport(task, SNAPSHOT, 'pdf')).rejects.toThrow('exports.shareFailed');
  });

  it('refuses a package above the size limit before downloading anything', async () => {
    const { task } = setUpTask();
    const attachments = Array(30).fill({ sizeBytes: LIMITS.attachmentBytes });
    const snapshot = buildSnapshot({ jobs: Array(7).fill({ attachments }) });

    await expect(shareClientExport(task, snapshot, 'zip')).rejects.toThrow(
      'exports.packageTooLarge',
    );
    expect(task.attachments.ensureLocalFile).not.toHaveBeenCalled();
  });
});
