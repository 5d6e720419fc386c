import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { TEST_LOGIN } from '@dev/simulator/credentials';

import { keystore } from './keystore';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const OPTIONS = { requiresBiometrics: true, promptMessage: 'Unlock' };

const readSecret = () => keystore.readSecret('password', OPTIONS);
const writeSecret = () => keystore.writeSecret('password', TEST_LOGIN.password, OPTIONS);

function failNativeCalls(code, message) {
  const error = Object.assign(new Error(message), { code });
  getItemAsync.mockRejectedValue(error);
  setItemAsync.mockRejectedValue(error);
}

beforeEach(() => setItemAsync.mockReset());

it('stores a secret behind biometrics, on this device only', async () => {
  await writeSecret();

  expect(setItemAsync).toHaveBeenCalledWith('password', TEST_LOGIN.password, {
    keychainAccessible: 'whenUnlockedThisDeviceOnly',
    requireAuthentication: true,
    authenticationPrompt: 'Unlock',
  });
});

it('reads a stored secret', async () => {
  getItemAsync.mockResolvedValue(TEST_LOGIN.password);

  await expect(readSecret()).resolves.toEqual({ status: 'found', secret: TEST_LOGIN.password });
});

it('reports an absent or invalidated secret as missing', async () => {
  getItemAsync.mockResolvedValue(null);

  await expect(readSecret()).resolves.toEqual({ status: 'missing' });
});

describe.each([
  ['ERR_AUTHENTICATION', 'Could not Authenticate the user: User canceled the authentication.'],
  ['ERR_AUTHENTICATION', 'Could not Authenticate the user: Lockout.'],
  ['ERR_KEY_CHAIN', 'User canceled the operation.'],
  ['ERR_KEY_CHAIN', 'Authentication failed. Provided passphrase/PIN is incorrect'],
])('after %s "%s"', (code, message) => {
  beforeEach(() => failNativeCalls(code, message));

  it('reports a read as canceled', async () => {
    await expect(readSecret()).resolves.toEqual({ status: 'canceled' });
  });

  it('reports a write as canceled', async () => {
    await expect(writeSecret()).resolves.toBe('canceled');
  });
});

it.each([
  ['read', readSecret],
  ['write', writeSecret],
])('rejects a %s when the keystore itself fails', async (_operation, accessSecret) => {
  failNativeCalls('ERR_KEY_CHAIN', 'I/O error.');

  await expect(accessSecret()).rejects.toThrow('I/O error.');
});
