import { setUpEnvironment } from '../support/setUpEnvironment';

const environment = setUpEnvironment();

async function resetPasswordOnNewPhone(email: string) {
  const phone = await environment.openPhone();
  await phone.fillFields({ 'E-mail': email });
  await phone.tapElements('Forgot your password?', 'Send code');
  await phone.fillFields({ 'New password': 'another-password' });
  await phone.fillFields({ Code: environment.server.mailer.findResetCode(email) ?? '' });
  await phone.tapElements('Change password');
  return phone;
}

it('confirms a password reset', async () => {
  const { email } = await environment.createAccount();
  const phone = await resetPasswordOnNewPhone(email);
  await phone.expectVisible('Password changed');
});

it('asks for sign-in after a password reset on another phone', async () => {
  const account = await environment.createAccount();
  const firstPhone = await environment.openPhone(account);
  const secondPhone = await resetPasswordOnNewPhone(account.email);
  await secondPhone.expectVisible('Synced');
  await firstPhone.restartApp();
  await firstPhone.expectVisible('Sign in again');
});

it('confirms the deletion of an account', async () => {
  const account = await environment.createAccount();
  const phone = await environment.openPhone(account);
  await phone.tapElements('Settings', 'Delete account');
  await phone.fillFields({ Password: account.password });
  await phone.tapElements('Delete everything');
  await phone.expectVisible('Account deleted');
});
