import NetInfo from '@react-native-community/netinfo';

import { createNetworkService } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function emitState(type, { isConnected = true, isConnectionExpensive = false } = {}) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener({ type, isConnected, isInternetReachable: false, details: { isConnectionExpensive } });
}

test.each([
  ['wifi', {}, 'unmetered'],
  ['ethernet', {}, 'unmetered'],
  ['wifi', { isConnectionExpensive: true }, 'metered'],
  ['cellular', {}, 'metered'],
  ['vpn', {}, 'metered'],
  ['unknown', { isConnected: null }, 'metered'],
  ['none', { isConnected: false }, 'offline'],
])('maps %s %j to %s', (type, fields, expectedState) => {
  const service = createNetworkService();

  emitState(type, fields);

  expect(service.getState()).toBe(expectedState);
});

test('turns off the reachability probe', () => {
  createNetworkService();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('notifies a listener only when the state changes', () => {
  const listener = jest.fn();
  createNetworkService().subscribe(listener);

  emitState('wifi');
  emitState('ethernet');

  expect(listener).toHaveBeenCalledTimes(1);
});
