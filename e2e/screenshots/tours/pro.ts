import { expireTrial, tapUnlockPro } from '../../support/proSteps';
import type { TourContext } from '../tour';

/** Two digits give the sync badge the width that the header must still hold. */
const PENDING_CHANGE_COUNT = 12;

async function captureBadges({ phone, t, captureScreen }: TourContext): Promise<void> {
  // Airplane mode would also cut off the store and the panel.
  await phone.page.route('**/sync/**', (route) => route.abort());
  await phone.tapElements(t('clients.title'));
  for (let clientNumber = 1; clientNumber <= PENDING_CHANGE_COUNT; clientNumber++) {
    await phone.tapElements(t('clients.new'));
    await phone.fillFields({ [t('clients.name')]: `Cliente ${clientNumber}` });
    await phone.tapElements(t('common.save'));
    await phone.expectHidden(t('common.save'));
  }
  await phone.tapElements(t('common.back'));
  await captureScreen('badge-trial');
  await phone.tapElements(t('pro.status.trial', { count: 14 }));
  await captureScreen('paywall-trial');
  await phone.tapElements(t('common.close'));
  await expireTrial(phone);
  await captureScreen('badge-expired');
}

async function capturePaywall({ phone, t, captureScreen }: TourContext): Promise<void> {
  await phone.tapPanelControls('Store unreachable', 'Delay by 3 s');
  await phone.tapElements(t('home.monthlyExport'));
  await captureScreen('price-loading');
  await phone.expectVisible(t('pro.storeUnreachable'));
  await captureScreen('price-unavailable');
  await phone.tapPanelControls('Store unreachable', 'Delay by 3 s', 'failed');
  await phone.tapElements(t('common.tryAgain'));
  await captureScreen('paywall');
  await tapUnlockPro(phone);
  await captureScreen('purchase-failed');
  await phone.tapElements(t('pro.restore'));
  await captureScreen('nothing-to-restore');
  await phone.tapPanelControls('pending');
  await tapUnlockPro(phone);
  await captureScreen('purchase-pending');
  await phone.tapElements(t('common.close'));
}

export async function runTour(context: TourContext): Promise<void> {
  const { phone, t, signIn, captureScreen } = context;
  await phone.tapElements(t('account.switchToCreate'));
  await captureScreen('trial-terms');
  await phone.tapElements(t('account.switchToSignIn'));
  await signIn();
  await captureBadges(context);
  await capturePaywall(context);

  await phone.tapElements(t('settings.title'));
  await captureScreen('settings-pending');
  await phone.tapPanelControls('Settle the pending purchase');
  await captureScreen('settings-unlocked');
  await phone.restartApp();
  await phone.expectVisible(t('pro.badge.pro'));
  await captureScreen('badge-pro');
}
