import type { TourContext } from '../tour';

export async function runTour({ phone, t, signIn, captureScreen }: TourContext): Promise<void> {
  await signIn();
  await phone.tapElements(t('priceList.title'));
  await captureScreen('list');
  await phone.tapElements('Cable 3G1.5');
  await captureScreen('item-sheet');
  await phone.tapElements(t('common.delete'));
  await captureScreen('delete-dialog');
}
