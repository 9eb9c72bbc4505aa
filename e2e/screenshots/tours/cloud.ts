import { startJobForNewClient } from '../../support/jobSteps';
import type { TourContext } from '../tour';

export async function runTour({
  phone,
  t,
  server,
  signIn,
  captureScreen,
}: TourContext): Promise<void> {
  const { userId } = await signIn();
  await phone.tapElements(t('cloud.title'));
  await captureScreen('synced');
  await phone.setAirplaneMode(true);
  await captureScreen('offline');

  await phone.tapElements(t('common.back'));
  await startJobForNewClient(phone, 'Officina Galli');
  await phone.tapElements('Counter sockets', '+1 h', t('common.save'));
  await captureScreen('pending-badge');
  await phone.tapElements(t('cloud.title'));
  await captureScreen('pending');

  await server.expireSessions(userId);
  server.switches.delayMs = 2000;
  await phone.setAirplaneMode(false);
  await captureScreen('syncing');
  server.switches.delayMs = 0;
  await phone.expectVisible(t('cloud.state.error'));
  await captureScreen('error');
  await phone.tapElements(t('common.back'));
  await captureScreen('sign-in-badge');
  await phone.tapElements(t('cloud.title'), t('account.signInAgain'));
  await captureScreen('sign-in-again');
}
