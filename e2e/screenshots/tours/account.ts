import type { TourContext } from '../tour';

export async function runTour({ phone, t, signIn, captureScreen }: TourContext): Promise<void> {
  await phone.expectVisible(t('account.signIn'));
  await captureScreen('sign-in');
  await phone.fillFields({
    [t('account.email')]: `${Date.now()}@mastrino.example`,
    [t('account.password')]: 'incorrect',
  });
  await phone.tapElements(t('account.signIn'));
  await captureScreen('sign-in-failed');
  await phone.tapElements(t('account.forgotPassword'));
  await captureScreen('reset-request');
  await phone.tapElements(t('account.sendCode'));
  await captureScreen('reset-code');
  await phone.tapElements(t('common.close'), t('common.discard'), t('account.switchToCreate'));
  await captureScreen('create');

  await phone.tapElements(t('account.switchToSignIn'));
  const { password } = await signIn([]);
  await captureScreen('empty-home');
  await phone.tapElements(t('clients.title'));
  await captureScreen('empty-clients');
  await phone.tapElements(t('common.back'), t('priceList.title'));
  await captureScreen('empty-price-list');

  await phone.tapElements(t('common.back'), t('settings.title'), t('account.delete'));
  await phone.fillFields({ [t('account.password')]: password });
  await phone.tapElements(t('account.deleteConfirm'));
  await phone.expectVisible(t('account.deleted'));
  await captureScreen('deleted');
}
