import {
  NEW_PASSWORD,
  NON_ASCII_PASSWORD,
  SHELL_CHARACTER_PASSWORD,
  TEST_LOGIN,
} from '@dev/simulator/credentials';
import { createSimulatedPhone } from '@dev/simulator/simulatedPhone';
import { launchServices } from '@test/fixtures/launchServices';

const PROMPT = 'Unlock';
const NEW_LOGIN = { ...TEST_LOGIN, password: NEW_PASSWORD };
const OLD_PASSWORD_RESULT = { status: 'unlocked', password: TEST_LOGIN.password };

async function launchWithCredential(screenLock = 'biometrics') {
  const phone = createSimulatedPhone({ screenLock });
  const { defaultCredential } = await launchServices({ phone });
  await defaultCredential.saveCredential(TEST_LOGIN, PROMPT);
  phone.promptCount = 0;
  return { phone, defaultCredential };
}

function listSecrets(phone) {
  return [...phone.secrets.values()].map(({ secret }) => secret);
}

describe.each(['biometrics', 'passcode'])('with a screen lock of %s', (screenLock) => {
  it('reads the password after a relaunch', async () => {
    const { phone } = await launchWithCredential(screenLock);

    const { defaultCredential } = await launchServices({ phone });

    expect(await defaultCredential.readPassword(PROMPT)).toEqual(OLD_PASSWORD_RESULT);
  });

  it('shows one prompt for each read', async () => {
    const { phone, defaultCredential } = await launchWithCredential(screenLock);

    await defaultCredential.readPassword(PROMPT);
    await defaultCredential.readPassword(PROMPT);

    expect(phone.promptCount).toBe(2);
  });

  it('withholds the password when the prompt is canceled', async () => {
    const { phone, defaultCredential } = await launchWithCredential(screenLock);
    phone.cancelNextPrompt();

    expect(await defaultCredential.readPassword(PROMPT)).toEqual({ status: 'canceled' });
  });

  it('withholds the password once the screen lock is removed', async () => {
    const { phone, defaultCredential } = await launchWithCredential(screenLock);
    phone.setScreenLock('none');

    expect(await defaultCredential.readPassword(PROMPT)).toEqual({ status: 'noScreenLock' });
  });
});

describe('saveCredential', () => {
  it('stores nothing without a screen lock', async () => {
    const phone = createSimulatedPhone({ screenLock: 'none' });
    const { defaultCredential } = await launchServices({ phone });

    const result = await defaultCredential.saveCredential(TEST_LOGIN, PROMPT);

    expect(result).toEqual({ status: 'noScreenLock' });
    expect(phone.secrets.size).toBe(0);
  });

  it('writes no password to the key-value storage', async () => {
    const { phone } = await launchWithCredential();

    expect([...phone.storedValues].join()).not.toContain(TEST_LOGIN.password);
  });

  it.each([SHELL_CHARACTER_PASSWORD, NON_ASCII_PASSWORD])(
    'keeps %p unchanged',
    async (password) => {
      const { defaultCredential } = await launchServices();

      await defaultCredential.saveCredential({ ...TEST_LOGIN, password }, PROMPT);

      expect(await defaultCredential.readPassword(PROMPT)).toEqual({
        status: 'unlocked',
        password,
      });
    },
  );

  it('deletes the replaced password from the keystore', async () => {
    const { phone, defaultCredential } = await launchWithCredential();

    await defaultCredential.saveCredential(NEW_LOGIN, PROMPT);

    expect(listSecrets(phone)).not.toContain(TEST_LOGIN.password);
  });

  it.each([
    ['the prompt is canceled', (phone) => phone.cancelNextPrompt()],
    ['the keystore fails', (phone) => phone.failNextOperation('keystoreWrite')],
    ['the storage fails', (phone) => phone.failNextOperation('storageWrite')],
  ])('keeps only the old password when %s', async (_title, injectFault) => {
    const { phone, defaultCredential } = await launchWithCredential();
    injectFault(phone);

    await Promise.allSettled([defaultCredential.saveCredential(NEW_LOGIN, PROMPT)]);

    expect(await defaultCredential.readPassword(PROMPT)).toEqual(OLD_PASSWORD_RESULT);
    expect(listSecrets(phone)).not.toContain(NEW_PASSWORD);
  });
});

describe('readPassword', () => {
  it('keeps the protection of the write when biometrics are enrolled later', async () => {
    const { phone, defaultCredential } = await launchWithCredential('passcode');

    phone.setScreenLock('biometrics');

    expect(await defaultCredential.readPassword(PROMPT)).toEqual(OLD_PASSWORD_RESULT);
  });

  it('gives the new password when it is called during a replacement', async () => {
    const { defaultCredential } = await launchWithCredential();

    void defaultCredential.saveCredential(NEW_LOGIN, PROMPT);
    const result = await defaultCredential.readPassword(PROMPT);

    expect(result).toEqual({ status: 'unlocked', password: NEW_PASSWORD });
  });

  it('resolves with invalidated after a change of biometrics', async () => {
    const { phone, defaultCredential } = await launchWithCredential();
    phone.invalidateBiometrics();

    const result = await defaultCredential.readPassword(PROMPT);

    expect(result).toEqual({ status: 'invalidated' });
  });

  it('marks the reference as invalidated after a change of biometrics', async () => {
    const { phone, defaultCredential } = await launchWithCredential();
    phone.invalidateBiometrics();

    await defaultCredential.readPassword(PROMPT);

    expect(defaultCredential.getSnapshot().passwordReference.isInvalidated).toBe(true);
  });
});

it('trims a changed username and keeps the password', async () => {
  const { defaultCredential } = await launchWithCredential();
  const { passwordReference } = defaultCredential.getSnapshot();
  const username = TEST_LOGIN.username.toUpperCase();

  await defaultCredential.changeUsername(` ${username}\n`);

  expect(defaultCredential.getSnapshot()).toEqual({ username, passwordReference });
});

describe('deleteCredential', () => {
  it('empties the snapshot and the keystore', async () => {
    const { phone, defaultCredential } = await launchWithCredential();

    await defaultCredential.deleteCredential();

    expect(defaultCredential.getSnapshot()).toBeNull();
    expect(phone.secrets.size).toBe(0);
  });

  it('finishes on the next launch when the keystore fails', async () => {
    const { phone, defaultCredential } = await launchWithCredential();
    phone.failNextOperation('keystoreWrite');
    await defaultCredential.deleteCredential();

    await launchServices({ phone });

    expect(phone.secrets.size).toBe(0);
  });
});
