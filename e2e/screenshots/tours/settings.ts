import type { TourContext } from '../tour';

export async function runTour({ phone, t, signIn, captureScreen }: TourContext): Promise<void> {
  await signIn();
  await phone.tapElements(t('settings.title'));
  await captureScreen('menu');
  const sheetLabels = {
    pricing: t('settings.pricing'),
    currency: t('settings.currency'),
    'delete-account': t('account.delete'),
  };
  for (const [name, label] of Object.entries(sheetLabels)) {
    await phone.tapElements(label);
    await captureScreen(name);
    await phone.tapElements(t('common.close'));
    await phone.waitForSheetToClose();
  }
  await phone.tapElements(t('settings.business'));
  await captureScreen('business');
}
