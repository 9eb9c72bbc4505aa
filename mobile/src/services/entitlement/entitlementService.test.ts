import { createFakeAdapters, type FakeAdapters } from '@mastrino/dev/adapters/fakeAdapters';
import { getEntitlementStatus, startEntitlementService } from './entitlementService';
import { DAY_MS } from './trial';

const NOW = Date.UTC(2027, 0, 8, 9, 30);

let adapters: FakeAdapters;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  adapters = createFakeAdapters();
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function startService(trialAgeMs = 30 * DAY_MS) {
  const service = await startEntitlementService({ adapters, trialStartedAt: NOW - trialAgeMs });
  await flushPromises();
  const { getState } = service.store;
  return { ...service, getState, getStatus: () => getEntitlementStatus(getState()) };
}

async function startProService() {
  adapters.billing.setOwnership('owned');
  return startService();
}

/** Leaves the next ownership query unresolved until the returned function is called. */
function deferOwnershipQuery() {
  let resolveQuery: (isOwned: boolean) => void;
  const response = new Promise<boolean>((resolve) => (resolveQuery = resolve));
  jest.spyOn(adapters.billing, 'isOwned').mockReturnValueOnce(response);
  return (isOwned: boolean) => {
    resolveQuery(isOwned);
    return flushPromises();
  };
}

describe('the trial', () => {
  it.each([
    ['at its start', 0, 14],
    ['1 ms before its second day', DAY_MS - 1, 14],
    ['on its second day', DAY_MS, 13],
    ['1 ms before its end', 14 * DAY_MS - 1, 1],
    ['at its end', 14 * DAY_MS, 0],
    ['a year later', 365 * DAY_MS, 0],
    ["on a phone whose clock is behind the server's", -5000, 14],
  ])('counts the days left %s', async (_description, trialAgeMs, expectedDayCount) => {
    expect((await startService(trialAgeMs)).getState().trialDaysLeft).toBe(expectedDayCount);
  });

  it('counts down to the millisecond while the app is open', async () => {
    const service = await startService(1000);
    await jest.advanceTimersByTimeAsync(14 * DAY_MS - 1001);
    expect(service.getState().trialDaysLeft).toBe(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(service.getStatus()).toBe('expired');
  });

  it('is recalculated on return to the foreground', async () => {
    const service = await startService(0);
    jest.setSystemTime(NOW + 5 * DAY_MS);
    adapters.foregroundMonitor.emitValue(true);
    expect(service.getState().trialDaysLeft).toBe(9);
  });

  it('has expired for a locked action even if its timer has not fired', async () => {
    const service = await startService(0);
    jest.setSystemTime(NOW + 14 * DAY_MS);
    expect(service.isEntitled()).toBe(false);
  });

  it('works while the store is unreachable', async () => {
    adapters.billing.store.setState({ isUnreachable: true });
    expect((await startService(0)).isEntitled()).toBe(true);
  });
});

describe('ownership', () => {
  it('is read from the store at start', async () => {
    expect((await startProService()).getStatus()).toBe('pro');
  });

  it('starts from the cached response without waiting for the store', async () => {
    (await startProService()).stopUpdates();
    deferOwnershipQuery();
    expect((await startService()).getStatus()).toBe('pro');
  });

  it('keeps the last response while the store is unreachable', async () => {
    (await startProService()).stopUpdates();
    adapters.billing.store.setState({ isUnreachable: true });
    expect((await startService()).getStatus()).toBe('pro');
  });

  it.each(['foregroundMonitor', 'networkMonitor'] as const)(
    'is read again when %s reports true',
    async (monitorName) => {
      const service = await startProService();
      jest.spyOn(adapters.billing, 'isOwned').mockResolvedValue(false);
      adapters[monitorName].emitValue(true);
      await flushPromises();
      expect(service.getStatus()).toBe('expired');
    },
  );

  it('stays cleared offline after a refund', async () => {
    const service = await startProService();
    adapters.billing.setOwnership('not owned');
    await flushPromises();
    service.stopUpdates();
    adapters.billing.store.setState({ isUnreachable: true });
    expect((await startService()).getStatus()).toBe('expired');
  });

  it('ignores a slow "not owned" that was requested before the purchase', async () => {
    const resolveQuery = deferOwnershipQuery();
    const service = await startService();
    await service.purchasePro();
    await resolveQuery(false);
    expect(service.getStatus()).toBe('pro');
  });
});

describe('purchasePro', () => {
  it('unlocks pro without a second response from the store', async () => {
    const service = await startService();
    jest.spyOn(adapters.billing, 'isOwned').mockRejectedValue(new Error('Network error'));
    await service.purchasePro();
    expect(service.getStatus()).toBe('pro');
  });

  it('unlocks pro when the cache cannot be written', async () => {
    const service = await startService();
    jest.spyOn(console, 'error').mockImplementation();
    adapters.openStorage('ownership').onWrite = () => {
      throw new Error('Disk full');
    };
    await service.purchasePro();
    await flushPromises();
    expect(service.getStatus()).toBe('pro');
  });

  it('changes nothing when cancelled', async () => {
    adapters.billing.store.setState({ purchaseOutcome: 'cancelled' });
    const service = await startService();
    const initialState = service.getState();
    await service.purchasePro();
    expect(service.getState()).toEqual(initialState);
  });

  it('changes nothing when it fails', async () => {
    adapters.billing.store.setState({ purchaseOutcome: 'failed' });
    const service = await startService();
    const initialState = service.getState();
    await expect(service.purchasePro()).rejects.toMatchObject({ messageKey: 'pro.purchaseFailed' });
    expect(service.getState()).toEqual(initialState);
  });

  it('unlocks a pending purchase only once it settles', async () => {
    adapters.billing.store.setState({ purchaseOutcome: 'pending' });
    const service = await startService();
    await service.purchasePro();
    await flushPromises();
    expect(service.getState()).toMatchObject({ proUnlocked: false, isPurchasePending: true });
    adapters.billing.setOwnership('owned');
    await flushPromises();
    expect(service.getState()).toMatchObject({ proUnlocked: true, isPurchasePending: false });
  });
});

describe('restorePurchase', () => {
  it('unlocks a purchase from another phone', async () => {
    adapters.billing.setOwnership('owned after restore');
    const service = await startService();
    expect(service.getStatus()).toBe('expired');
    await service.restorePurchase();
    expect(service.getStatus()).toBe('pro');
  });

  it("keeps pro when the store's password prompt is cancelled", async () => {
    const service = await startProService();
    jest.spyOn(adapters.billing, 'restore').mockResolvedValue('cancelled');
    await service.restorePurchase();
    expect(service.getStatus()).toBe('pro');
  });

  it('keeps pro when the store is unreachable', async () => {
    const service = await startProService();
    adapters.billing.store.setState({ isUnreachable: true });
    await expect(service.restorePurchase()).rejects.toMatchObject({
      messageKey: 'pro.storeUnreachable',
    });
    expect(service.getStatus()).toBe('pro');
  });
});

describe('a stopped service', () => {
  it('leaves no timer', async () => {
    (await startService(0)).stopUpdates();
    expect(jest.getTimerCount()).toBe(0);
  });

  it('no longer queries the store', async () => {
    (await startService()).stopUpdates();
    const isOwned = jest.spyOn(adapters.billing, 'isOwned');
    adapters.foregroundMonitor.emitValue(true);
    adapters.networkMonitor.emitValue(true);
    adapters.billing.setOwnership('owned');
    expect(isOwned).not.toHaveBeenCalled();
  });

  it('ignores a response that was in flight', async () => {
    const resolveQuery = deferOwnershipQuery();
    const service = await startService();
    service.stopUpdates();
    await resolveQuery(true);
    expect(service.getStatus()).toBe('expired');
  });
});
