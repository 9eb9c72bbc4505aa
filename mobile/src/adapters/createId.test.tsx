import { createId } from './createId';

jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));

beforeEach(() => void jest.useFakeTimers());

it('creates ids that sort by creation time', () => {
  const ids = Array.from({ length: 20 }, () => {
    jest.advanceTimersByTime(1);
    return createId();
  });
  expect([...ids].sort()).toEqual(ids);
});

it('creates distinct ids within one millisecond', () => {
  expect(createId()).not.toBe(createId());
});
