import { buildSettings } from '@mastrino/core/testing';
import type { FakeBillingState } from '@mastrino/dev/adapters/billing/FakeBilling';
import { screen } from 'expo-router/testing-library';
import { DAY_MS } from '../../services/entitlement/trial';
import { advanceTime, pressElements, renderApp, TEST_NOW } from '../../testing/renderApp';

const UNLOCK_BUTTON = 'Unlock pro · €19.99';
const LOCKED_ACTION = 'Monthly export';
const LOCKED_PATHNAME = '/monthly-export';

function renderWithStore(billingState: Partial<FakeBillingState> = {}, trialAgeMs = 30 * DAY_MS) {
  return renderApp({
    configureAdapters({ apiClient, billing }) {
      apiClient.session.trialStartedAt = TEST_NOW - trialAgeMs;
      billing.store.setState(billingState);
    },
  });
}

async function openPaywall(billingState?: Partial<FakeBillingState>) {
  const { adapters } = await renderWithStore(billingState);
  await pressElements(LOCKED_ACTION);
  return adapters.billing;
}

describe("Home's badge", () => {
  it('shows the days left', async () => {
    await renderWithStore({}, 5 * DAY_MS);
    expect(screen.getByText(/^Trial\W+9 days$/)).toBeOnTheScreen();
  });

  it('changes when the trial ends while the app is open', async () => {
    await renderWithStore({}, 14 * DAY_MS - 1000);
    expect(screen.getByLabelText('1 day of trial left')).toBeOnTheScreen();
    await advanceTime(1000);
    expect(screen.getByText('Trial ended')).toBeOnTheScreen();
  });

  it('shows Pro after a restart while the store is unreachable', async () => {
    const { adapters, restartApp } = await renderWithStore({ ownership: 'owned' });
    adapters.billing.store.setState({ isUnreachable: true });
    await restartApp();
    expect(screen.getByText('Pro')).toBeOnTheScreen();
  });

  it('ignores the trial start and pro flag of a synced settings record', async () => {
    const { restartApp } = await renderApp({
      records: {
        settings: [Object.assign(buildSettings(), { trialStartedAt: TEST_NOW, proUnlocked: true })],
      },
      configureAdapters: ({ apiClient }) => (apiClient.session.trialStartedAt = 0),
    });
    await restartApp();
    expect(screen.getByText('Trial ended')).toBeOnTheScreen();
  });
});

describe('the paywall', () => {
  it('stays open, without an error, after a cancelled purchase', async () => {
    await openPaywall({ purchaseOutcome: 'cancelled' });
    await pressElements(UNLOCK_BUTTON);
    expect(screen.getByText(UNLOCK_BUTTON)).toBeOnTheScreen();
    expect(screen.queryByText(/did not go through/)).toBeNull();
    expect(screen).toHavePathname('/');
  });

  it('reports a failed purchase', async () => {
    await openPaywall({ purchaseOutcome: 'failed' });
    await pressElements(UNLOCK_BUTTON);
    expect(screen.getByText('The purchase did not go through. Try again.')).toBeOnTheScreen();
    expect(screen).toHavePathname('/');
  });

  it('starts one store request at a time', async () => {
    const billing = await openPaywall();
    billing.onRequest = jest.fn(() => new Promise(() => {}));
    await pressElements(UNLOCK_BUTTON, UNLOCK_BUTTON, 'Restore purchase');
    expect(billing.onRequest).toHaveBeenCalledTimes(1);
  });

  it('runs the action after a restore', async () => {
    await openPaywall({ ownership: 'owned after restore' });
    await pressElements('Restore purchase');
    expect(screen).toHavePathname(LOCKED_PATHNAME);
  });

  it('says that there is nothing to restore', async () => {
    await openPaywall();
    await pressElements('Restore purchase');
    expect(screen.getByText(/^No purchase found/)).toBeOnTheScreen();
  });

  it('stops waiting for the price after 15 s', async () => {
    const { adapters } = await renderWithStore();
    adapters.billing.onRequest = () => new Promise(() => {});
    await pressElements(LOCKED_ACTION);
    expect(screen.getByLabelText('Getting the price…')).toBeDisabled();
    await advanceTime(15_000);
    expect(screen.getByText(/^The store cannot be reached/)).toBeOnTheScreen();
  });

  it('loads an unavailable price on Try again', async () => {
    const billing = await openPaywall({ isUnreachable: true });
    billing.store.setState({ isUnreachable: false });
    await pressElements('Try again');
    expect(screen.getByText(UNLOCK_BUTTON)).toBeOnTheScreen();
  });
});

describe('a pending purchase', () => {
  async function startPendingPurchase() {
    const billing = await openPaywall({ purchaseOutcome: 'pending' });
    await pressElements(UNLOCK_BUTTON);
    return function settlePurchase() {
      billing.setOwnership('owned');
      return advanceTime();
    };
  }

  it('says so and withholds the action', async () => {
    await startPendingPurchase();
    expect(screen.getByText(/^Your payment is pending/)).toBeOnTheScreen();
    expect(screen).toHavePathname('/');
  });

  it('is not reported as missing by a restore', async () => {
    await startPendingPurchase();
    await pressElements('Restore purchase');
    expect(screen.getByText('The store has not confirmed your payment yet.')).toBeOnTheScreen();
  });

  it('runs the action if it settles while the paywall is open', async () => {
    const settlePurchase = await startPendingPurchase();
    await settlePurchase();
    expect(screen).toHavePathname(LOCKED_PATHNAME);
  });

  it('only announces pro if it settles after the paywall was closed', async () => {
    const settlePurchase = await startPendingPurchase();
    await pressElements('Close');
    await settlePurchase();
    expect(screen.getByText('Pro is unlocked')).toBeOnTheScreen();
    expect(screen).toHavePathname('/');
  });
});

describe('Settings', () => {
  it('sells pro during the trial', async () => {
    await renderWithStore({}, 0);
    await pressElements('Settings', 'Unlock pro', UNLOCK_BUTTON);
    expect(screen.getByText('Yours for good, with no subscription')).toBeOnTheScreen();
  });

  it.each([
    [{ ownership: 'owned after restore' }, /^Purchase restored/],
    [{ ownership: 'not owned' }, /^No purchase found/],
    [{ isUnreachable: true }, /^The store cannot be reached/],
  ] as const)('reports a restore from a store with %j', async (billingState, expectedMessage) => {
    await renderWithStore(billingState);
    await pressElements('Settings', 'Restore purchase');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});
