import { TEST_LOGIN } from './credentials';
import { createSimulatedPhone } from './simulatedPhone';

const OPTIONS = { requiresBiometrics: true, promptMessage: 'Unlock' };

it.each([
  ['found', () => {}],
  ['canceled', (phone) => phone.cancelNextPrompt()],
  ['missing', (phone) => phone.invalidateBiometrics()],
])('can make the read of a biometric secret end as %s', async (expectedStatus, preparePhone) => {
  const phone = createSimulatedPhone();
  await phone.adapters.keystore.writeSecret('default', TEST_LOGIN.password, OPTIONS);
  preparePhone(phone);

  const result = await phone.adapters.keystore.readSecret('default', OPTIONS);

  expect(result.status).toBe(expectedStatus);
});

it('rejects a biometric secret on a phone with only a passcode', async () => {
  const { keystore } = createSimulatedPhone({ screenLock: 'passcode' }).adapters;

  await expect(keystore.writeSecret('default', TEST_LOGIN.password, OPTIONS)).rejects.toThrow();
});

it('fails only the next storage write', async () => {
  const phone = createSimulatedPhone();
  const { keyValueStorage } = phone.adapters;
  phone.failNextOperation('storageWrite');

  await Promise.allSettled(['first', 'second'].map((key) => keyValueStorage.setItem(key, '1')));

  expect(await keyValueStorage.getAllKeys()).toEqual(['second']);
});
