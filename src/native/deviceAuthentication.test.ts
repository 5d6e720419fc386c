import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { deviceAuthentication } from './deviceAuthentication';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

it.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
])('maps the security level %s to hasScreenLock %s', async (level, expectedResult) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);

  await expect(deviceAuthentication.hasScreenLock()).resolves.toBe(expectedResult);
});

it.each([
  [{ success: true }, true],
  [{ success: false, error: 'user_cancel' }, false],
  [{ success: false, error: 'lockout' }, false],
])('maps the prompt result %j to %s', async (nativeResult, expectedResult) => {
  authenticateAsync.mockResolvedValue(nativeResult);

  await expect(deviceAuthentication.authenticateUser('Unlock')).resolves.toBe(expectedResult);
});
