import { buildJob, buildMaterialLine, buildSummary } from '@mastrino/core/testing';
import { act, screen } from '@testing-library/react-native';
import {
  buildArchivedRecords,
  buildSummaryRecords,
  REMOTE_EDIT,
  SHORTER_HOURS,
} from '../../services/summaries/testing/summaryFixtures';
import { advanceTime, pressElements, renderApp } from '../../testing/renderApp';
import { receiveRecords, type RecordsByEntity } from '../../testing/testDatabase';

async function openSummary(
  records: RecordsByEntity = buildSummaryRecords(),
  listTitle = 'Summaries',
) {
  const { adapters, getAccount } = await renderApp({ records });
  await pressElements(listTitle, /^January 2027 · /);
  const pullRecords = (changes: RecordsByEntity) => receiveRecords(getAccount().database, changes);
  return { shareSheet: adapters.shareSheet, pullRecords };
}

async function sharePdf(...dialogAnswers: string[]) {
  await pressElements('Share PDF', ...dialogAnswers);
  await advanceTime(100);
}

function expectSummary(status: string, total: string) {
  expect(screen.getByTestId('summary-status')).toHaveTextContent(status);
  expect(screen.getByTestId('summary-total')).toHaveTextContent(total);
}

describe('an open summary', () => {
  it('counts the jobs of its period that are in no summary', async () => {
    const { pullRecords } = await openSummary();
    await act(() =>
      pullRecords({
        job: [buildJob({ id: 'job-3' }), buildJob({ id: 'job-4' })],
        summary: [buildSummary({ id: 'summary-2', jobIds: ['job-4'] })],
      }),
    );
    expect(screen.getByText('1 unsent job of this period is not included')).toBeOnTheScreen();
  });

  it("shows each job's lines and discount", async () => {
    await openSummary({
      ...buildSummaryRecords(1, { discountType: 'percent', discountValue: 10 }),
      materialLine: [buildMaterialLine()],
    });
    for (const line of [
      'Labour · 1 h 30 min: €60.00',
      'Cable 3G2.5 · 10 m: €30.00',
      'Discount 10%: −€9.00',
    ])
      expect(screen.getByLabelText(line)).toBeOnTheScreen();
  });

  it('announces a job that moved to another client, and recomputes', async () => {
    const { pullRecords } = await openSummary();
    await act(() => pullRecords({ job: [buildJob({ ...REMOTE_EDIT, clientId: 'client-2' })] }));
    expect(screen.getByText(/now belongs to another client/)).toBeOnTheScreen();
    expectSummary('Open', '€60.00');
  });

  it('says that another device deleted it', async () => {
    const { pullRecords } = await openSummary();
    await act(() => pullRecords({ summary: [buildSummary({ ...REMOTE_EDIT, deleted: true })] }));
    expect(screen.getByText('This summary was deleted')).toBeOnTheScreen();
  });

  it('returns its jobs to the unsent work when it is deleted', async () => {
    await openSummary();
    await pressElements('More actions', 'Delete', 'Delete');
    expect(screen.getByText('Not in a summary yet')).toBeOnTheScreen();
    expect(screen.queryByText('Open summaries')).toBeNull();
  });
});

describe('sharing an open summary', () => {
  it.each([
    ['completed', 'Archived'],
    ['cancelled', 'Open'],
  ] as const)('with the outcome %s leaves it %s', async (outcome, expectedStatus) => {
    const { shareSheet } = await openSummary();
    shareSheet.outcome = outcome;
    await sharePdf();
    expect(shareSheet.sharedFiles).toHaveLength(1);
    expectSummary(expectedStatus, '€120.00');
  });

  it.each([
    ['Yes, I sent it', 'Archived'],
    ['Not yet', 'Open'],
  ])('with an unknown outcome and the answer %j leaves it %s', async (answer, expectedStatus) => {
    const { shareSheet } = await openSummary();
    shareSheet.outcome = 'unknown';
    await sharePdf();
    await pressElements(answer);
    expectSummary(expectedStatus, '€120.00');
  });

  it('leaves it open, and says why, if a sync changes it meanwhile', async () => {
    const { shareSheet, pullRecords } = await openSummary();
    shareSheet.onOpen = () => pullRecords(SHORTER_HOURS);
    await sharePdf();
    expect(screen.getByText(/changed while you were sharing it/)).toBeOnTheScreen();
    expectSummary('Open', '€80.00');
  });
});

describe('sharing a job that another summary sent', () => {
  const records = buildArchivedRecords();
  records.summary.push(buildSummary({ id: 'summary-2' }));

  it('labels the job in the summary', async () => {
    await openSummary(records);
    expect(screen.getByText('Sent in another summary on 8 Jan 2027')).toBeOnTheScreen();
  });

  it('names the job before anything is shared', async () => {
    const { shareSheet } = await openSummary(records);
    await sharePdf();
    expect(screen.getByText(/• Repair 1, 8 Jan 2027, €60.00/)).toBeOnTheScreen();
    expect(shareSheet.sharedFiles).toEqual([]);
  });

  it('archives the summary once the user confirms', async () => {
    await openSummary(records);
    await sharePdf('Share anyway');
    expectSummary('Archived', '€60.00');
  });
});

describe('an archived summary whose jobs no longer add up to its total', () => {
  beforeEach(() => openSummary(buildArchivedRecords({ grandTotalCents: 9000 }), 'Archive'));

  it('shows the total that was sent, and offers no share', () => {
    expect(screen.getByText('Changed since it was sent')).toBeOnTheScreen();
    expect(screen.queryByText('Share PDF')).toBeNull();
    expectSummary('Archived', '€90.00');
  });

  it('shows the current total once it is reopened', async () => {
    await pressElements('Reopen');
    expectSummary('Open', '€120.00');
  });
});

describe('the summary form', () => {
  function buildUnsentRecords() {
    const records = buildSummaryRecords(3, { status: 'completed' });
    return { ...records, job: [buildJob(), ...records.job.slice(1)], summary: [] };
  }

  it('preselects only the open jobs', async () => {
    await renderApp({ records: buildUnsentRecords() });
    await pressElements('Summaries', 'New summary', 'Client: Choose…', 'Bar Centrale', 'Create');
    expectSummary('Open', '€60.00');
  });

  it('adds all completed jobs with one tap', async () => {
    await renderApp({ records: buildUnsentRecords() });
    await pressElements('Summaries', 'Bar Centrale', 'Add all', 'Create');
    expectSummary('Open', '€180.00');
  });

  it('labels a job that is in another summary', async () => {
    await renderApp({ records: buildSummaryRecords(1) });
    await pressElements('Summaries', 'New summary', 'Client: Choose…', 'Bar Centrale');
    expect(screen.getByText('In another open summary')).toBeOnTheScreen();
  });

  it('refuses an empty selection', async () => {
    await openSummary();
    await pressElements('More actions', 'Change jobs', 'Remove all', 'Save');
    expect(screen.getByText('Choose at least one job')).toBeOnTheScreen();
  });

  it('keeps its selection through a sync', async () => {
    const { pullRecords } = await openSummary();
    await pressElements('More actions', 'Change jobs', 'Repair 2');
    await act(() => pullRecords(SHORTER_HOURS));
    await pressElements('Save');
    expectSummary('Open', '€20.00');
  });
});
