import { computeSha256 } from './computeSha256';

jest.mock('expo-crypto/build/ExpoCrypto', () => ({
  digest(algorithm, output, data) {
    output.set(jest.requireActual('node:crypto').createHash(algorithm).update(data).digest());
  },
}));

it('returns the digest of a view into a larger buffer', async () => {
  const digest = await computeSha256(new TextEncoder().encode('-abc-').subarray(1, 4));

  expect(Buffer.from(digest).toString('hex')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
