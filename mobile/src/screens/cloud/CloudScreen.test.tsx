import { buildClient, buildJob } from '@mastrino/core/testing';
import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { ApiError } from '../../services/api/ApiError';
import { advanceTime, fillFields, pressElements, renderApp } from '../../testing/renderApp';

/** Opens Cloud with one job edited and not yet synced. */
async function openCloudAfterEdit() {
  const { adapters } = await renderApp({ records: { client: [buildClient()], job: [buildJob()] } });
  await pressElements('Counter sockets', '10%', '+1 h', 'Save', 'Cloud');
  return adapters.apiClient;
}

function expectText(text: string | RegExp) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

describe('Cloud', () => {
  it('lists the pending changes', async () => {
    await openCloudAfterEdit();
    expectText('Pending 1 change');
    expectText('Job · Bar Centrale');
  });

  it('shows Syncing during a run', async () => {
    const apiClient = await openCloudAfterEdit();
    apiClient.pushOps = () => new Promise(() => {});
    await pressElements('Sync now');
    expectText('Syncing');
  });

  it('syncs on pull-to-refresh', async () => {
    await openCloudAfterEdit();
    fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
    await advanceTime();
    expectText('Synced');
  });

  it('shows Offline with the time of the last successful sync', async () => {
    const { adapters } = await renderApp();
    adapters.apiClient.error = new ApiError('unreachable', 'Network Error');
    await advanceTime(120_000);
    await pressElements('Cloud', 'Sync now');
    expectText('Offline');
    expectText('Today, 09:30');
  });

  it("shows a refusal with the server's message, and keeps the change", async () => {
    const apiClient = await openCloudAfterEdit();
    apiClient.error = new ApiError('serviceUnavailable', 'Down for maintenance');
    await pressElements('Sync now');
    expectText(/Down for maintenance/);
    expectText('Counter sockets');
  });

  it('names a record that the server rejected', async () => {
    const apiClient = await openCloudAfterEdit();
    apiClient.pushResponse = {
      rejectedOps: [{ entity: 'job', id: 'job-1', message: 'Invalid title' }],
    };
    await pressElements('Sync now');
    expectText('Counter sockets');
    expectText(/Invalid title/);
  });

  it("asks for sign-in on Home's badge when the session has expired", async () => {
    const { adapters } = await renderApp();
    adapters.apiClient.error = new ApiError('sessionExpired', 'Expired');
    await pressElements('Cloud', 'Sync now', 'Back');
    expectText('Sign in');
  });

  it('resumes after signing in again on an expired session', async () => {
    const apiClient = await openCloudAfterEdit();
    apiClient.error = new ApiError('sessionExpired', 'Expired');
    await pressElements('Sync now', 'Sign in again');
    apiClient.error = undefined;
    await fillFields({ Password: 'correct-password' });
    await pressElements('Sign in');
    expectText('Synced');
  });

  it('shows the progress of an interrupted first sync', async () => {
    const firstPage = {
      changes: [{ entity: 'job', record: buildJob() }],
      cursor: 1,
      hasMore: true,
      databaseGeneration: '1',
    };
    const pullChanges = jest
      .fn()
      .mockResolvedValueOnce(firstPage)
      .mockRejectedValue(new ApiError('unreachable', 'Offline'));
    await renderApp({
      configureAdapters: ({ apiClient }) => (apiClient.pullChanges = pullChanges),
    });
    expectText(/^1 job so far\. It resumes/);
  });
});
