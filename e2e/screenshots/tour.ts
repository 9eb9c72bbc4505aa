import type { RecordChange } from '@mastrino/core';
import type { TFunction } from 'i18next';
import type { Environment, TestAccount } from '../support/environment';
import type { Phone } from '../support/Phone';

/** What each file in tours/ receives in its `runTour`. The phone starts at the sign-in screen. */
export interface TourContext {
  phone: Phone;
  t: TFunction;
  server: Environment['server'];
  /** Signs in to a new account that holds `records`, by default the demo data. */
  signIn(records?: RecordChange[]): Promise<TestAccount>;
  captureScreen(name: string): Promise<void>;
}
