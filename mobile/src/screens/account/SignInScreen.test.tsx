import { screen } from '@testing-library/react-native';
import { ApiError } from '../../services/api/ApiError';
import { fillFields, pressElements, renderApp } from '../../testing/renderApp';

async function fillCredentials(password = 'correct-password') {
  const app = await renderApp({ isSignedIn: false });
  await fillFields({ 'E-mail': ' Anna@Example.com ', Password: password });
  return app;
}

describe('Sign-in', () => {
  it('goes to Home, with the e-mail normalized', async () => {
    const { getAccount } = await fillCredentials();
    await pressElements('Sign in');
    expect(screen.getByTestId('month-total')).toBeOnTheScreen();
    expect(getAccount().session.email).toBe('anna@example.com');
  });

  it.each([
    ['invalidCredentials', 'Sign-in failed, try again'],
    ['internalError', 'Sign-in failed, try again'],
    ['unreachable', 'Connect to sign in for the first time'],
    ['tooManyAttempts', 'Too many attempts. Try again later.'],
  ] as const)('explains %s', async (code, expectedMessage) => {
    const { adapters } = await fillCredentials();
    adapters.apiClient.error = new ApiError(code, 'Technical detail');
    await pressElements('Sign in');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('refuses a short password for a new account', async () => {
    await fillCredentials('short');
    await pressElements('Create an account', 'Create account');
    expect(screen.getByText('Use from 8 to 200 characters')).toBeOnTheScreen();
  });

  it('signs in through a password reset', async () => {
    await fillCredentials();
    await pressElements('Forgot your password?', 'Send code');
    await fillFields({ Code: '1234 5678', 'New password': 'another-password' });
    await pressElements('Change password');
    expect(screen.getByTestId('month-total')).toBeOnTheScreen();
  });

  it('asks before closing a reset whose code was sent', async () => {
    await fillCredentials();
    await pressElements('Forgot your password?', 'Send code', 'Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('says when the server cannot send reset codes', async () => {
    const { adapters } = await fillCredentials();
    adapters.apiClient.error = new ApiError('resetUnavailable', 'No mail server');
    await pressElements('Forgot your password?', 'Send code');
    expect(screen.getByText('Password reset is unavailable at the moment.')).toBeOnTheScreen();
  });
});
