// Steps with the fake store that the tests and the screenshot tour share.
import { FAKE_PRICE } from '@mastrino/dev/adapters/billing/FakeBilling';
import type { Phone } from './Phone';

export async function expireTrial(phone: Phone): Promise<void> {
  await phone.tapPanelControls('Expire the trial');
  await phone.expectVisible(phone.t('pro.status.expired'));
}

export function tapUnlockPro(phone: Phone): Promise<void> {
  return phone.tapElements(phone.t('pro.unlockWithPrice', { price: FAKE_PRICE }));
}
