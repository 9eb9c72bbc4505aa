import type { SpeechMode } from '@mastrino/dev/adapters/speech/FakeSpeechRecognizer';
import type { TourContext } from '../tour';

export async function runTour({ phone, t, signIn, captureScreen }: TourContext): Promise<void> {
  const typeText = (text: string) => phone.fillFields({ [t('voice.textLabel')]: text });
  const scrollToText = (text: string) => phone.findElement(text).scrollIntoViewIfNeeded();

  async function startListening(mode: SpeechMode) {
    await phone.tapPanelControls(mode);
    await phone.tapElements(t('voice.startListening'));
  }

  await signIn();
  await phone.tapElements(t('common.newJob'), t('voice.button'));
  await captureScreen('empty');
  for (const mode of ['denied', 'unavailable', 'silent'] as const) {
    await startListening(mode);
    await captureScreen(mode);
  }
  await startListening('speaks');
  await phone.expectVisible(/Monday$|lunedì$/);
  await captureScreen('listening');
  await phone.tapElements(t('voice.apply'));
  await captureScreen('applied');

  await phone.tapElements(t('voice.button'));
  await typeText('rate 45, 5 m cable, 2 junction boxes, sconto 10');
  await captureScreen('questions');
  await phone.tapElements('Cable 3G2.5', '10%');
  await captureScreen('answered');
  await typeText('45 minuti a 50 euro, 30 ore, 3 prese a 4,50 ricarico 600, sconto 500 euro');
  await phone.tapElements(t('voice.add', { subject: '45 min' }));
  await scrollToText(t('voice.skipped'));
  await captureScreen('flagged');
  await typeText('una caldaia a 12.500 euro');
  await captureScreen('long-total');
  await phone.tapElements(t('common.back'));
  await captureScreen('discard-dialog');
}
