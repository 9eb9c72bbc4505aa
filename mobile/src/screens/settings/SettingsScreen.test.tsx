import { screen } from '@testing-library/react-native';
import { ApiError } from '../../services/api/ApiError';
import { fillFields, getField, pressElements, renderApp } from '../../testing/renderApp';

describe('Settings', () => {
  it('gives a new job the default rate', async () => {
    await renderApp();
    await pressElements('Settings', 'Rate and markup');
    await fillFields({ 'Default hourly rate': '37,5' });
    await pressElements('Save', 'Back', 'New job');
    expect(getField('Rate')).toHaveDisplayValue('37.50');
  });

  it('changes the currency symbol', async () => {
    await renderApp();
    await pressElements('Settings', 'Currency', 'British pound', 'Back');
    expect(screen.getByTestId('month-total')).toHaveTextContent('£0.00');
  });

  it('says that it is read-only before the first sync', async () => {
    await renderApp({
      configureAdapters: ({ apiClient }) =>
        (apiClient.error = new ApiError('unreachable', 'Offline')),
    });
    await pressElements('Settings');
    expect(screen.getByText(/once this phone has synced for the first time/)).toBeOnTheScreen();
  });

  it('asks before signing out with a pending change', async () => {
    await renderApp();
    await pressElements('Settings', 'Currency', 'British pound', 'Sign out');
    expect(screen.getByText(/^1 change has not synced yet/)).toBeOnTheScreen();
  });

  it('returns to sign-in after the account is deleted', async () => {
    await renderApp();
    await pressElements('Settings', 'Delete account');
    await fillFields({ Password: 'correct-password' });
    await pressElements('Delete everything');
    expect(screen.getByText('Create an account')).toBeOnTheScreen();
  });
});
