import { buildRep } from '@/tests/factories/reps';

import { buildContactUrl, formatPhoneNumber, getContactMethods } from './repContact';

const MESSAGE = { subject: 'A&B #1', body: '50% off?' };

test.each([
  ['+1 (512) 555-0100', 'tel:+15125550100'],
  ['512.555.0100 ext. 12', 'tel:5125550100'],
  ['Cell 512 555 0100', 'tel:5125550100'],
])('dials %s as %s', (phone, expectedUrl) => {
  expect(buildContactUrl(buildRep({ phone }), 'call', { platform: 'ios' })).toBe(expectedUrl);
});

test.each([
  ['ios', 'sms:+15125550100&body=50%25%20off%3F'],
  ['android', 'sms:+15125550100?body=50%25%20off%3F'],
])('encodes the text body on %s', (platform, expectedUrl) => {
  expect(buildContactUrl(buildRep(), 'text', { message: MESSAGE, platform })).toBe(expectedUrl);
});

test('encodes the email address, subject and body', () => {
  const rep = buildRep({ email: 'j+beef?@example.com' });
  expect(buildContactUrl(rep, 'email', { message: MESSAGE, platform: 'ios' })).toBe(
    'mailto:j%2Bbeef%3F@example.com?subject=A%26B%20%231&body=50%25%20off%3F',
  );
});

test('omits the methods that have no address', () => {
  expect(getContactMethods(buildRep({ phone: '' }))).toEqual(['email']);
  expect(getContactMethods(buildRep({ email: '' }))).toEqual(['call', 'text']);
});

test.each([
  ['+15125550100', '+1 (512) 555-0100'],
  ['+55 67 5555-0100', '+55 67 5555-0100'],
])('formats %s as %s', (phone, expectedText) => {
  expect(formatPhoneNumber(phone)).toBe(expectedText);
});
