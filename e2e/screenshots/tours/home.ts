import type { TourContext } from '../tour';

export async function runTour({ phone, t, signIn, captureScreen }: TourContext): Promise<void> {
  await signIn();
  await captureScreen('month');
  await phone.tapElements(t('home.showChart'));
  await captureScreen('chart');
  await phone.tapElements(t('home.showFigures'), t('common.nextMonth'));
  await captureScreen('empty');
  await phone.tapElements(/^\w+ \d{4}$/);
  await captureScreen('month-sheet');
  await phone.tapElements(t('common.thisMonth'), t('home.search'));
  await phone.fillFields({ [t('home.searchLabel')]: 'sock' });
  await captureScreen('search');
  await phone.fillFields({ [t('home.searchLabel')]: 'boiler' });
  await captureScreen('search-no-results');
}
