import { buildAttachment, buildClient, buildJob, buildLabourEntry } from '@mastrino/core/testing';
import { screen } from '@testing-library/react-native';
import { advanceTime, pressElements, renderApp } from '../../testing/renderApp';
import { listQueuedIds, type RecordsByEntity } from '../../testing/testDatabase';

// exceljs keeps the `setTimeout` that it finds when it loads, which is one test's fake clock.
jest.mock('../../services/documents/workbook', () => ({
  buildWorkbook: async () => new Uint8Array(1),
}));

const RECORDS = {
  client: [buildClient()],
  job: [buildJob(), buildJob({ id: 'job-2', date: '2026-11-03', title: 'Boiler' })],
  labourEntry: [
    buildLabourEntry(),
    buildLabourEntry({ id: 'labour-2', jobId: 'job-2', minutes: 60 }),
  ],
};
const RECORDS_WITH_ATTACHMENT = { ...RECORDS, attachment: [buildAttachment()] };
const SELECT_NOVEMBER = ['Choose months', /^Last month/, 'Previous year', 'November 2026'];

async function openClientCard(records: RecordsByEntity = RECORDS) {
  const app = await renderApp({ records });
  await pressElements('Clients', 'Bar Centrale');
  const listSharedNames = () => app.adapters.shareSheet.sharedFiles.map((file) => file.fileName);
  return { ...app, listSharedNames };
}

async function pressAndWaitForExport(label: string): Promise<void> {
  await pressElements(label);
  await advanceTime(1000);
}

describe('Export client', () => {
  it('shares the package of all the jobs with one tap', async () => {
    const { listSharedNames } = await openClientCard();

    await pressAndWaitForExport('Export client');

    expect(listSharedNames()).toEqual(['Work summary - Bar Centrale - 2026-11_2027-01.zip']);
  });

  it('shows an error when the client has no jobs', async () => {
    await openClientCard({ client: RECORDS.client });

    await pressAndWaitForExport('Export client');

    expect(screen.getByText('There are no jobs to export yet')).toBeOnTheScreen();
  });

  it('moves the first month back with the last', async () => {
    await openClientCard();
    await pressElements(...SELECT_NOVEMBER);
    expect(screen.getByLabelText('First month: Nov 2026')).toBeOnTheScreen();
  });

  it('prints only the selected range', async () => {
    const { adapters } = await openClientCard();
    await pressElements(...SELECT_NOVEMBER);
    await pressAndWaitForExport('PDF only');
    expect(adapters.pdfPrinter.printedMarkup[0]).toContain('Boiler');
    expect(adapters.pdfPrinter.printedMarkup[0]).not.toContain('Counter sockets');
  });

  it('preselects the latest month', async () => {
    await openClientCard();
    await pressElements('Choose months');
    expect(screen.getByTestId('export-total')).toHaveTextContent('€60.00');
  });

  it('extends the range with All jobs', async () => {
    await openClientCard();
    await pressElements('Choose months', 'All jobs');
    expect(screen.getByTestId('export-total')).toHaveTextContent('€100.00');
  });

  it('changes no record', async () => {
    const { getAccount, listSharedNames } = await openClientCard();

    await pressAndWaitForExport('Export client');

    expect(listSharedNames()).toHaveLength(1);
    expect(listQueuedIds(getAccount().database)).toEqual([]);
  });

  it('names an unavailable attachment before sharing anything', async () => {
    const { listSharedNames } = await openClientCard(RECORDS_WITH_ATTACHMENT);
    await pressAndWaitForExport('Export client');
    expect(screen.getByText(/photo\.jpg \(Bar Centrale, Counter sockets/)).toBeOnTheScreen();
    expect(listSharedNames()).toEqual([]);
  });

  it('shares without an unavailable attachment once the user confirms', async () => {
    const { listSharedNames } = await openClientCard(RECORDS_WITH_ATTACHMENT);
    await pressAndWaitForExport('Export client');
    await pressAndWaitForExport('Export anyway');
    expect(listSharedNames()).toHaveLength(1);
  });

  it('can be cancelled and started again while the printer hangs', async () => {
    const { adapters, listSharedNames } = await openClientCard();
    jest.spyOn(adapters.pdfPrinter, 'printToFile').mockReturnValueOnce(new Promise(() => {}));

    await pressAndWaitForExport('Export client');
    await pressElements('Cancel');
    expect(screen.queryByText('Preparing documents')).not.toBeOnTheScreen();

    await pressAndWaitForExport('Export client');
    expect(listSharedNames()).toHaveLength(1);
  });

  it('shows a failure to write the file', async () => {
    const { adapters } = await openClientCard();
    adapters.disk.isFull = true;

    await pressAndWaitForExport('Export client');

    expect(screen.getByText(/^Could not create the file/)).toBeOnTheScreen();
  });
});

describe('Monthly export', () => {
  it('exports the month that Home shows', async () => {
    const { adapters } = await renderApp({ records: RECORDS });

    await pressElements('Previous month', 'Previous month', 'Monthly export');
    await pressAndWaitForExport('Export ZIP');

    expect(adapters.shareSheet.sharedFiles).toMatchObject([
      { fileName: 'Work summaries - 2026-11.zip' },
    ]);
  });

  it('says that a month is empty, and offers no export', async () => {
    await renderApp({ records: RECORDS });

    await pressElements('Monthly export', 'Previous month');

    expect(screen.getByText('No jobs in December 2026')).toBeOnTheScreen();
    expect(screen.queryByText('Export ZIP')).not.toBeOnTheScreen();
  });
});
