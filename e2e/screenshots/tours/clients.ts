import type { TourContext } from '../tour';

export async function runTour({ phone, t, signIn, captureScreen }: TourContext): Promise<void> {
  await signIn();
  await phone.tapElements(t('clients.title'));
  await captureScreen('list');
  await phone.tapElements('Bar Centrale');
  await captureScreen('card');
  await phone.tapElements(t('clients.edit'));
  await phone.fillFields({
    [t('clients.vatNumber')]: '12345678901',
    [t('clients.taxCode')]: 'ABC',
  });
  await phone.tapElements(t('common.save'));
  await captureScreen('form');
  await phone.tapElements(t('common.back'), t('common.discard'), t('clients.delete'));
  await captureScreen('delete-refused');
}
