import { createStoreBilling } from '.';

const mockModule = {
  getPrice: jest.fn(),
  isOwned: jest.fn(),
  purchase: jest.fn(),
  restore: jest.fn(),
  addListener: jest.fn(),
};

jest.mock('expo', () => ({
  requireNativeModule: (name: string) => ({ StoreBilling: mockModule })[name],
}));

const billing = createStoreBilling();

beforeEach(() => Object.values(mockModule).forEach((method) => method.mockReset()));

it.each([
  ['getPrice', 'getPrice', '19,99 €'],
  ['purchasePro', 'purchase', 'pending'],
  ['restore', 'restore', 'notOwned'],
] as const)('%s asks the store about the pro product', async (method, nativeMethod, response) => {
  mockModule[nativeMethod].mockResolvedValue(response);
  expect(await billing[method]()).toBe(response);
  expect(mockModule[nativeMethod]).toHaveBeenCalledWith('app.mastrino.pro');
});

describe('isOwned', () => {
  it("accepts a purchase in the store's cache while the store is unreachable", async () => {
    mockModule.isOwned.mockResolvedValue(true);
    mockModule.getPrice.mockRejectedValue(new Error('Network error'));
    expect(await billing.isOwned()).toBe(true);
  });

  it('rejects when the cache is empty and the store is unreachable', async () => {
    mockModule.isOwned.mockResolvedValue(false);
    mockModule.getPrice.mockRejectedValue(new Error('Network error'));
    await expect(billing.isOwned()).rejects.toThrow('Network error');
  });

  it('is false when a reachable store has no purchase', async () => {
    mockModule.isOwned.mockResolvedValue(false);
    mockModule.getPrice.mockResolvedValue('19,99 €');
    expect(await billing.isOwned()).toBe(false);
  });
});

it('rejects a restore that finds nothing while the store is unreachable', async () => {
  mockModule.restore.mockResolvedValue('notOwned');
  mockModule.getPrice.mockRejectedValue(new Error('Network error'));
  await expect(billing.restore()).rejects.toThrow('Network error');
});

describe('subscribe', () => {
  it("listens to the store's transactions", () => {
    const listener = jest.fn();
    billing.subscribe(listener);
    expect(mockModule.addListener).toHaveBeenCalledWith('onPurchasesChanged', listener);
  });

  it('returns a function that removes the subscription', () => {
    const remove = jest.fn();
    mockModule.addListener.mockReturnValue({ remove });
    billing.subscribe(jest.fn())();
    expect(remove).toHaveBeenCalledTimes(1);
  });
});
