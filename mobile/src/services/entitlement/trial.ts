const TRIAL_DAY_COUNT = 14;

export const DAY_MS = 24 * 60 * 60 * 1000;
export const TRIAL_DURATION_MS = TRIAL_DAY_COUNT * DAY_MS;

/**
 * A started day counts as a whole one. The cap covers a phone clock that is behind the server's.
 */
export function getTrialDaysLeft(trialEndsAt: number, now: number): number {
  return Math.min(Math.max(Math.ceil((trialEndsAt - now) / DAY_MS), 0), TRIAL_DAY_COUNT);
}

/** The delay until `getTrialDaysLeft` next decreases. Requires `now < trialEndsAt`. */
export function getMsUntilNextTrialDay(trialEndsAt: number, now: number): number {
  return (trialEndsAt - now) % DAY_MS || DAY_MS;
}
