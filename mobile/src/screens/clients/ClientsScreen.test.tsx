import { buildClient, buildJob } from '@mastrino/core/testing';
import { screen } from '@testing-library/react-native';
import { doublePressElement, fillFields, pressElements, renderApp } from '../../testing/renderApp';

beforeEach(async () => {
  await renderApp({
    records: {
      client: [buildClient(), buildClient({ id: 'client-2', name: 'Studio Ferri' })],
      job: [buildJob()],
    },
  });
  await pressElements('Clients');
});

it('goes back one screen after a double tap on Back', async () => {
  await pressElements('Bar Centrale');
  await doublePressElement('Back');
  expect(screen.getByLabelText('Search clients')).toBeOnTheScreen();
});

describe('a client', () => {
  it('is saved with normalized tax identifiers', async () => {
    await pressElements('New client');
    await fillFields({ Name: ' Mario Rossi ', 'Tax code': 'rss mra 85t10 a562s' });
    await pressElements('Save', 'Mario Rossi');
    expect(screen.getByLabelText('Tax code: RSSMRA85T10A562S')).toBeOnTheScreen();
  });

  it('is saved despite the hint about a wrong check digit', async () => {
    await pressElements('Bar Centrale', 'Edit client');
    await fillFields({ 'VAT number': 'IT 00743110158' });
    expect(screen.getByText(/^The check digit does not match/)).toBeOnTheScreen();
    await pressElements('Save');
    expect(screen.getByLabelText('VAT number: 00743110158')).toBeOnTheScreen();
  });

  it('with jobs cannot be deleted', async () => {
    await pressElements('Bar Centrale', 'Delete client');
    expect(screen.getByText('This client has 1 job and cannot be deleted.')).toBeOnTheScreen();
  });

  it('without jobs is deleted', async () => {
    await pressElements('Studio Ferri', 'Delete client', 'Delete');
    expect(screen.queryByText('Studio Ferri')).toBeNull();
  });

  it('is preselected in a job started from its card', async () => {
    await pressElements('Studio Ferri', 'New job');
    expect(screen.getByLabelText('Client: Studio Ferri')).toBeOnTheScreen();
  });
});
