import { screen } from 'expo-router/testing-library';

import { NEW_PASSWORD, SHELL_CHARACTER_PASSWORD, TEST_LOGIN } from '@dev/simulator/credentials';
import { createSimulatedPhone } from '@dev/simulator/simulatedPhone';
import { launchFakeServices } from '@test/fakes/launchFakeServices';
import { mockAppState } from '@test/screens/mockAppState';
import { advanceTime, renderApp } from '@test/screens/renderApp';
import { pressButtons, typeText } from '@test/screens/userActions';

const PROMPT_DURATION_MS = 1000;

async function renderScreen({ isStored = true, phone = createSimulatedPhone() } = {}) {
  const emitAppStateEvent = mockAppState();
  const services = await launchFakeServices({ phone });
  const { defaultCredential } = services;
  if (isStored) {
    await defaultCredential.saveCredential(TEST_LOGIN, '');
  }
  await renderApp(services, { initialUrl: '/settings/default-password' });
  return { phone, defaultCredential, emitAppStateEvent };
}

/** The prompt succeeds after `PROMPT_DURATION_MS`. */
async function renderWithOpenPrompt() {
  const fixture = await renderScreen();
  const result = { status: 'unlocked', password: TEST_LOGIN.password };
  const readPassword = jest
    .spyOn(fixture.defaultCredential, 'readPassword')
    .mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, PROMPT_DURATION_MS, result)),
    );
  await pressButtons('Show password');
  return { ...fixture, readPassword };
}

function queryPassword() {
  return screen.queryByText(TEST_LOGIN.password, { includeHiddenElements: true });
}

describe('saving', () => {
  it('stores the password exactly as typed', async () => {
    const { defaultCredential } = await renderScreen({ isStored: false });
    await pressButtons('Set default password');

    typeText('Username', TEST_LOGIN.username);
    typeText('Password', SHELL_CHARACTER_PASSWORD);
    await pressButtons('Save');

    expect(await defaultCredential.readPassword('')).toMatchObject({
      password: SHELL_CHARACTER_PASSWORD,
    });
  });

  it('closes the form after a replacement', async () => {
    await renderScreen();
    await pressButtons('Replace password');

    typeText('Password', NEW_PASSWORD);
    await pressButtons('Save');

    expect(screen).toHavePathname('/settings/default-password');
  });

  it('changes the username and keeps the password', async () => {
    const { defaultCredential } = await renderScreen();
    const { passwordReference } = defaultCredential.getSnapshot();
    await pressButtons('Username');

    typeText('Username', ` ${TEST_LOGIN.username}2\u200B `);
    await pressButtons('Save');

    expect(defaultCredential.getSnapshot()).toEqual({
      username: `${TEST_LOGIN.username}2`,
      passwordReference,
    });
  });

  it.each(['Enter a username', 'Enter a password'])(
    'answers an empty form with "%s"',
    async (error) => {
      await renderScreen({ isStored: false });

      await pressButtons('Set default password', 'Save');

      expect(screen.getByText(error)).toBeOnTheScreen();
    },
  );

  it('reports a failed save', async () => {
    const { phone } = await renderScreen();
    await pressButtons('Replace password');
    phone.failNextOperation('keystoreWrite');

    typeText('Password', NEW_PASSWORD);
    await pressButtons('Save');

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  it('keeps the typed password after a failed save', async () => {
    const { phone } = await renderScreen();
    await pressButtons('Replace password');
    phone.failNextOperation('keystoreWrite');

    typeText('Password', NEW_PASSWORD);
    await pressButtons('Save');

    expect(screen.getByLabelText('Password')).toHaveDisplayValue(NEW_PASSWORD);
  });

  it.each([
    ['Keep editing', '/settings/default-password/edit'],
    ['Discard', '/settings/default-password'],
  ])('asks before leaving typed text, and "%s" leads to %s', async (answer, pathname) => {
    await renderScreen();
    await pressButtons('Replace password');
    typeText('Password', NEW_PASSWORD);

    await pressButtons('Back', answer);

    expect(screen).toHavePathname(pathname);
  });
});

describe('revealing', () => {
  it('shows the password after device authentication', async () => {
    await renderScreen();

    await pressButtons('Show password');

    expect(queryPassword()).toBeOnTheScreen();
  });

  it('shows nothing when the prompt is canceled', async () => {
    const { phone } = await renderScreen();
    phone.cancelNextPrompt();

    await pressButtons('Show password');

    expect(queryPassword()).toBeNull();
  });

  it('opens one prompt on a double tap', async () => {
    const { readPassword } = await renderWithOpenPrompt();

    await pressButtons('Show password');

    expect(readPassword).toHaveBeenCalledTimes(1);
  });

  it('hides the password when another screen opens', async () => {
    await renderScreen();

    await pressButtons('Show password', 'Username');

    expect(queryPassword()).toBeNull();
  });

  it.each([
    ['change', 'inactive'],
    ['change', 'background'],
    ['blur', undefined],
  ] as const)(
    'keeps the password hidden after the AppState event %s %s',
    async (eventName, appState) => {
      const { emitAppStateEvent } = await renderScreen();
      await pressButtons('Show password');

      await emitAppStateEvent(eventName, appState);
      await emitAppStateEvent('change', 'active');

      expect(queryPassword()).toBeNull();
    },
  );

  it('shows nothing while the prompt keeps the app inactive', async () => {
    const { emitAppStateEvent } = await renderWithOpenPrompt();
    await emitAppStateEvent('change', 'inactive');

    await advanceTime(PROMPT_DURATION_MS);

    expect(queryPassword()).toBeNull();
  });

  it.each([
    [500, true],
    [60_000, false],
  ])(
    'when the app is active %i ms after the prompt, the password is shown: %s',
    async (delayMs, isShown) => {
      const { emitAppStateEvent } = await renderWithOpenPrompt();
      await emitAppStateEvent('change', 'inactive');
      await advanceTime(PROMPT_DURATION_MS + delayMs);

      await emitAppStateEvent('change', 'active');

      expect(queryPassword() !== null).toBe(isShown);
    },
  );

  it('asks for the password again when the keystore has lost it', async () => {
    const { phone } = await renderScreen();
    phone.invalidateBiometrics();

    await pressButtons('Show password');

    expect(screen.getByRole('button', { name: 'Enter password again' })).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('empties the keystore after confirmation', async () => {
    const { phone } = await renderScreen();

    await pressButtons('Delete', 'Delete');

    expect(phone.secrets.size).toBe(0);
  });

  it('keeps the credential after Cancel', async () => {
    const { defaultCredential } = await renderScreen();

    await pressButtons('Delete', 'Cancel');

    expect(defaultCredential.getSnapshot()).not.toBeNull();
  });
});

describe('without a screen lock', () => {
  const renderWithoutLock = () =>
    renderScreen({ isStored: false, phone: createSimulatedPhone({ screenLock: 'none' }) });

  it('says why no password can be stored', async () => {
    await renderWithoutLock();

    expect(screen.getByText('Set a screen lock first')).toBeOnTheScreen();
  });

  it('offers the form when the user returns with a screen lock', async () => {
    const { phone, emitAppStateEvent } = await renderWithoutLock();
    phone.setScreenLock('passcode');

    await emitAppStateEvent('change', 'active');

    expect(screen.getByRole('button', { name: 'Set default password' })).toBeOnTheScreen();
  });
});
