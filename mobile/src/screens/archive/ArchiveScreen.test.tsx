import { screen } from '@testing-library/react-native';
import {
  buildArchivedRecords,
  buildSummaryRecords,
} from '../../services/summaries/testing/summaryFixtures';
import { advanceTime, pressElements, renderApp } from '../../testing/renderApp';
import { listQueuedIds } from '../../testing/testDatabase';

const SUMMARY_MENU = ['Archive', 'Share or reopen Bar Centrale'];
const JOB_MENU = ['Archive', 'Jobs · 2', 'Share or reopen Repair 1'];

async function sharePdf(menuSteps: string[]) {
  await pressElements(...menuSteps, 'Share PDF');
  await advanceTime(100);
}

describe.each([
  ['a summary', SUMMARY_MENU],
  ['a job', JOB_MENU],
])('sharing %s from the Archive', (_item, menuSteps) => {
  it('changes no record', async () => {
    const { adapters, getAccount } = await renderApp({ records: buildArchivedRecords() });
    await sharePdf(menuSteps);
    expect(adapters.shareSheet.sharedFiles).toHaveLength(1);
    expect(listQueuedIds(getAccount().database)).toEqual([]);
  });

  it('does not silently send other figures', async () => {
    const records = buildArchivedRecords({ grandTotalCents: 9000 });
    const { adapters } = await renderApp({ records });
    await sharePdf(menuSteps);
    expect(screen.getByText(/Reopen the summary to send|figures may differ/)).toBeOnTheScreen();
    expect(adapters.shareSheet.sharedFiles).toEqual([]);
  });

  it('shows the paywall after the trial', async () => {
    const { adapters } = await renderApp({
      records: buildArchivedRecords(),
      configureAdapters: ({ apiClient }) => (apiClient.session.trialStartedAt = 0),
    });
    await sharePdf(menuSteps);
    expect(screen.getByText('Restore purchase')).toBeOnTheScreen();
    expect(adapters.shareSheet.sharedFiles).toEqual([]);
  });
});

it('shares a job without the other jobs of its summary', async () => {
  const { adapters } = await renderApp({ records: buildArchivedRecords() });
  await sharePdf(JOB_MENU);
  expect(adapters.pdfPrinter.printedMarkup.join().match(/Repair \d/g)).toEqual(['Repair 1']);
});

describe('sharing a completed job that was never sent', () => {
  const records = { ...buildSummaryRecords(2, { status: 'completed' }), summary: [] };

  it('archives it in a summary of its own', async () => {
    const { getAccount } = await renderApp({ records });
    await sharePdf(JOB_MENU);
    expect([...getAccount().database.getTables().summary.values()]).toMatchObject([
      { status: 'archived', sentJobIds: ['job-1'], grandTotalCents: 6000 },
    ]);
  });

  it('changes no record if the share is cancelled', async () => {
    const { adapters, getAccount } = await renderApp({ records });
    adapters.shareSheet.outcome = 'cancelled';
    await sharePdf(JOB_MENU);
    expect(listQueuedIds(getAccount().database)).toEqual([]);
  });
});

it('records no second share of a job that a deleted summary has sent', async () => {
  const { summary } = buildArchivedRecords({ status: 'open', deleted: true });
  const { getAccount } = await renderApp({
    records: { ...buildSummaryRecords(2, { status: 'completed' }), summary },
  });
  await sharePdf(JOB_MENU);
  expect(listQueuedIds(getAccount().database)).toEqual([]);
});

it('opens a reopened summary', async () => {
  await renderApp({ records: buildArchivedRecords() });
  await pressElements(...SUMMARY_MENU, 'Reopen');
  expect(screen.getByTestId('summary-status')).toHaveTextContent('Open');
});

it('starts on the jobs while no summary has been sent', async () => {
  await renderApp({ records: buildSummaryRecords(1, { status: 'completed' }) });
  await pressElements('Archive');
  expect(screen.getByText('Repair 1')).toBeOnTheScreen();
});

it('clears filters that match nothing', async () => {
  await renderApp({ records: buildArchivedRecords() });
  await pressElements('Archive', 'All months', 'March 2027', 'Clear filters');
  expect(screen.getByText('Summaries · 1')).toBeOnTheScreen();
});
