import { buildClient, buildJob, buildLabourEntry } from '@mastrino/core/testing';
import { screen } from '@testing-library/react-native';
import { fillFields, pressElements, renderApp } from '../../testing/renderApp';

const RECORDS = {
  client: [buildClient({ name: 'Caffè Nero' })],
  job: [buildJob(), buildJob({ id: 'job-2', date: '2026-12-31', title: 'Boiler' })],
  labourEntry: [
    buildLabourEntry(),
    buildLabourEntry({ id: 'labour-2', jobId: 'job-2', minutes: 30 }),
  ],
};

describe('Home', () => {
  it('shows the empty state in a month without jobs', async () => {
    await renderApp();
    expect(screen.getByText('No jobs this month — add your first job')).toBeOnTheScreen();
  });

  it('shows the value of the selected month alone', async () => {
    await renderApp({ records: RECORDS });
    await pressElements('Previous month');
    expect(screen.getByTestId('month-total')).toHaveTextContent('€20.00');
  });

  it('finds a job of any month by client and title, ignoring case and accents', async () => {
    await renderApp({ records: RECORDS });
    await pressElements('Search jobs');
    await fillFields({ 'Title, client, description or notes': 'CAFFE boil' });
    expect(screen.getByText('Boiler')).toBeOnTheScreen();
    expect(screen.queryByText('Counter sockets')).toBeNull();
  });

  it("follows the phone's language", async () => {
    await renderApp({
      records: RECORDS,
      configureAdapters: (adapters) => (adapters.getLanguageCodes = () => ['it']),
    });
    expect(screen.getByText('Gennaio 2027')).toBeOnTheScreen();
    expect(screen.getByTestId('month-total')).toHaveTextContent('60,00 €');
  });

  it('reports stored data that cannot be read', async () => {
    await renderApp({
      configureAdapters: (adapters) =>
        adapters.openStorage('account-user-1').entries.set('job/damaged', '{'),
    });
    expect(screen.getByText(/^1 item on this phone cannot be read/)).toBeOnTheScreen();
  });

  it('opens from the recovery screen once a failed start is retried', async () => {
    const { adapters } = await renderApp({
      configureAdapters: ({ openStorage }) =>
        openStorage('account-user-1').entries.set('formatVersion', '99'),
    });
    expect(screen.getByText('Update Mastrino to open your data')).toBeOnTheScreen();
    adapters.openStorage('account-user-1').entries.delete('formatVersion');
    await pressElements('Try again');
    expect(screen.getByTestId('month-total')).toBeOnTheScreen();
  });

  it('is replaced by the recovery screen after a rendering error', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    await renderApp({
      configureAdapters: ({ openStorage }) =>
        openStorage('account-user-1').entries.set('job/partial', '{"month":"2027-01"}'),
    });
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});
