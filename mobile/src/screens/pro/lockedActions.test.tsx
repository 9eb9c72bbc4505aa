import type { FakeAdapters } from '@mastrino/dev/adapters/fakeAdapters';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { EntitlementStatus } from '../../services/entitlement/entitlementService';
import {
  buildArchivedRecords,
  buildSummaryRecords,
} from '../../services/summaries/testing/summaryFixtures';
import { advanceTime, fillFields, pressElements, renderApp } from '../../testing/renderApp';
import type { RecordsByEntity } from '../../testing/testDatabase';

// exceljs keeps the `setTimeout` that it finds when it loads, which is one test's fake clock.
jest.mock('../../services/documents/workbook', () => ({
  buildWorkbook: async () => new Uint8Array(1),
}));

const UNLOCK_BUTTON = 'Unlock pro · €19.99';
const EXPORT_DURATION_MS = 1000;
const SYNC_DELAY_MS = 5000;

interface LockedAction {
  name: string;
  pathname: string;
  labels: string[];
  records?: RecordsByEntity;
  /** Defaults to counting the shared files. */
  countRuns?: (adapters: FakeAdapters) => number;
}

const LOCKED_ACTIONS: LockedAction[] = [
  {
    name: 'voice entry',
    pathname: '/jobs/job-1',
    labels: ['Voice'],
    countRuns: () => screen.queryAllByLabelText('Say or type the job').length,
  },
  { name: 'the client export', pathname: '/clients/client-1', labels: ['Export client'] },
  {
    name: 'the client export of chosen months',
    pathname: '/clients/client-1/export',
    labels: ['PDF only'],
  },
  { name: 'the monthly export', pathname: '/monthly-export', labels: ['Export ZIP'] },
  { name: 'sharing a summary', pathname: '/summaries/summary-1', labels: ['Share PDF'] },
  {
    name: 'sharing a summary again from the Archive',
    pathname: '/archive',
    labels: ['Share or reopen Bar Centrale', 'Share PDF'],
    records: buildArchivedRecords(),
  },
  {
    name: 'sharing a job again from the Archive',
    pathname: '/archive',
    labels: ['Jobs · 2', 'Share or reopen Repair 1', 'Share PDF'],
    records: buildArchivedRecords(),
  },
];

function countSharedFiles({ shareSheet }: FakeAdapters): number {
  return shareSheet.sharedFiles.length;
}

function renderWithStatus(
  status: EntitlementStatus,
  records: RecordsByEntity = buildSummaryRecords(),
) {
  return renderApp({
    records,
    configureAdapters({ apiClient, billing }) {
      if (status !== 'trial') apiClient.session.trialStartedAt = 0;
      if (status === 'pro') billing.setOwnership('owned');
    },
  });
}

describe.each(LOCKED_ACTIONS)('$name', (action) => {
  const { pathname, labels, records, countRuns = countSharedFiles } = action;

  async function requestAction(status: EntitlementStatus): Promise<FakeAdapters> {
    const { adapters } = await renderWithStatus(status, records);
    act(() => router.navigate(pathname));
    await advanceTime();
    await pressElements(...labels);
    await advanceTime(EXPORT_DURATION_MS);
    return adapters;
  }

  it.each(['trial', 'pro'] as const)('runs without the paywall in the %s state', async (status) => {
    expect(countRuns(await requestAction(status))).toBe(1);
    expect(screen.queryByText(UNLOCK_BUTTON)).toBeNull();
  });

  it('shows the paywall instead in the expired state', async () => {
    expect(countRuns(await requestAction('expired'))).toBe(0);
    expect(screen.getByText(UNLOCK_BUTTON)).toBeOnTheScreen();
  });

  it('runs once after the purchase, without a second tap', async () => {
    const adapters = await requestAction('expired');
    await pressElements(UNLOCK_BUTTON);
    await advanceTime(EXPORT_DURATION_MS);
    expect(countRuns(adapters)).toBe(1);
    expect(screen.queryByText(UNLOCK_BUTTON)).toBeNull();
  });
});

describe('after the trial', () => {
  it.each([
    ['creating', ['New job', 'Choose…', 'Bar Centrale']],
    ['editing', ['Repair 1']],
  ])('%s a job and syncing it stay free', async (_description, labels) => {
    const { adapters } = await renderWithStatus('expired');
    const pushOps = jest.spyOn(adapters.apiClient, 'pushOps');
    await pressElements(...labels);
    await fillFields({ Title: 'Boiler check' });
    await pressElements('Save');
    await advanceTime(SYNC_DELAY_MS);
    expect(screen.getByText('Boiler check')).toBeOnTheScreen();
    expect(pushOps.mock.calls).toMatchObject([
      [{}, { ops: [{ record: { title: 'Boiler check' } }] }],
    ]);
  });
});
