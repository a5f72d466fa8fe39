import { findLanAddress } from './lanAddress';

const loopback = [{ family: 'IPv4', address: '127.0.0.1', internal: true }];

test('skips loopback, IPv6 and container bridge addresses', () => {
  const address = findLanAddress({
    lo: loopback,
    docker0: [{ family: 'IPv4', address: '172.17.0.1', internal: false }],
    wlan0: [
      { family: 'IPv6', address: 'fe80::1', internal: false },
      { family: 'IPv4', address: '192.168.1.20', internal: false },
    ],
  });
  expect(address).toBe('192.168.1.20');
});

test('returns undefined without a network', () => {
  expect(findLanAddress({ lo: loopback })).toBeUndefined();
});
