// Steps with the fake store that the tests and the screenshot tour share.
import { FAKE_PRICE } from '@mastrino/dev/adapters/billing/FakeBilling';
import type { Phone } from './Phone';

/** Opens the preview's panel, taps each control in turn, and closes it. */
export function tapPanelControls(phone: Phone, ...labels: string[]): Promise<void> {
  return phone.tapElements('Preview panel', ...labels, 'Preview panel');
}

export async function expireTrial(phone: Phone): Promise<void> {
  await tapPanelControls(phone, 'Expire the trial');
  await phone.expectVisible(phone.t('pro.status.expired'));
}

export function tapUnlockPro(phone: Phone): Promise<void> {
  return phone.tapElements(phone.t('pro.unlockWithPrice', { price: FAKE_PRICE }));
}
