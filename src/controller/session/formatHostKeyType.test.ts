import { formatHostKeyType } from './formatHostKeyType';

it.each([
  ['ssh-ed25519', 'ED25519'],
  ['ecdsa-sha2-nistp256', 'ECDSA'],
  ['ssh-rsa', 'RSA'],
])('formats %s as %s', (hostKeyType, expectedName) => {
  expect(formatHostKeyType(hostKeyType)).toBe(expectedName);
});
