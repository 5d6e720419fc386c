import { computeSha256 } from '@dev/testbed/computeSha256';

import { computeFingerprint, decideTrust } from './hostKeyTrust';

it.each([
  [
    'ssh-ed25519',
    'AAAAC3NzaC1lZDI1NTE5AAAAIPFmNXseSLYhiipCgWgCBuHT/Nw4D2MfRmrC/Smgov/i',
    'SHA256:GfIEAH5QjczIcQPVYZJzzArh1inRvxG2t3QQQF4s16c',
  ],
  [
    'ecdsa-sha2-nistp256',
    'AAAAE2VjZHNhLXNoYTItbmlzdHAyNTYAAAAIbmlzdHAyNTYAAABBBNXt4YGq3aHQq7A0GDNjUWgWXMynGPmpcmwqLqtrjC6xpVqeyrgGD9+Wn0um7yP7A8kWjsHNojAulYnpbZVzLgw=',
    'SHA256:L/DaiCgmJKd53Jt2nx8vHzR1nwWgX85qJuEqG2EVaCs',
  ],
])(
  'computes the fingerprint that ssh-keygen -l prints for an %s key',
  async (type, base64, expected) => {
    expect(await computeFingerprint({ type, base64 }, computeSha256)).toBe(expected);
  },
);

const PRESENTED_KEY = { hostKeyType: 'ssh-ed25519', fingerprintSha256: 'SHA256:presented' };

it.each([
  ['firstContact', 'no trusted key', undefined],
  ['trusted', 'the same key', { ...PRESENTED_KEY }],
  ['changed', 'another fingerprint', { ...PRESENTED_KEY, fingerprintSha256: 'SHA256:stored' }],
  ['changed', 'another key type', { ...PRESENTED_KEY, hostKeyType: 'ecdsa-sha2-nistp256' }],
])('decides %s for %s', (expected, _description, trustedKey) => {
  expect(decideTrust(PRESENTED_KEY, trustedKey)).toBe(expected);
});
