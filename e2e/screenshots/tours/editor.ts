import { confirmLine } from '../../support/jobSteps';
import type { TourContext } from '../tour';

export async function runTour({ phone, t, signIn, captureScreen }: TourContext): Promise<void> {
  await signIn();
  await phone.tapElements(t('common.newJob'));
  await captureScreen('new');
  await phone.tapElements(t('common.save'));
  await captureScreen('invalid');
  await phone.tapElements(t('jobEditor.chooseClient'));
  await captureScreen('client-sheet');
  await phone.tapElements(t('clients.new'));
  await phone.fillFields({ [t('clients.name')]: 'Officina Galli' });
  await captureScreen('new-client-sheet');
  await phone.tapElements(t('clients.add'), t('common.today'));
  await captureScreen('date-sheet');
  await phone.tapElements(t('common.yesterday'), 'Counter sockets', t('jobEditor.addLabour'));
  await phone.fillFields({ [t('jobEditor.duration')]: '1,5' });
  await captureScreen('labour-sheet');
  await confirmLine(phone);

  await phone.tapElements(t('jobEditor.addMaterial'), 'Cable 3G2.5');
  await phone.fillFields({ [t('jobEditor.quantity')]: '10' });
  await captureScreen('material-sheet');
  await confirmLine(phone);
  await phone.tapElements('10%');
  await captureScreen('percent-discount');
  await phone.tapElements(t('jobEditor.discount.fixedLabel'));
  await phone.fillFields({ [t('jobEditor.amount')]: '120' });
  await phone.findElement('15%').scrollIntoViewIfNeeded();
  await captureScreen('capped-discount');

  await phone.tapElements(t('common.back'));
  await captureScreen('discard-dialog');
  await phone.restartApp();
  await phone.expectVisible(t('home.continueDraft'));
  await captureScreen('draft-on-home');
  await phone.tapElements('Kitchen lighting', t('common.moreActions'));
  await captureScreen('menu');
}
