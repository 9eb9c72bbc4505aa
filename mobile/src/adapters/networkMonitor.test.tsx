import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createNetworkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it("disables the reachability check, which polls a third party's address", () => {
  createNetworkMonitor();
  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expectedValue) => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);
  const emitState = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  // With the reachability check disabled, iOS never reports the internet as reachable.
  emitState?.({ isConnected, isInternetReachable: false } as NetInfoState);
  expect(listener).toHaveBeenCalledWith(expectedValue);
});
