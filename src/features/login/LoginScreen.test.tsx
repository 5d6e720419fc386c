import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { SITE_PROFILE_PASSWORD, TEST_LOGIN, WRONG_PASSWORD } from '@dev/simulator/credentials';
import { FRONT_ENTRANCE } from '@dev/simulator/defaultControllers';
import { createSimulatedPhone, type SimulatedPhone } from '@dev/simulator/simulatedPhone';
import { loginTargetAtom } from '@state/login';
import { type FakeServices, launchFakeServices } from '@test/fakes/launchFakeServices';
import { createHistoryRecord } from '@test/fixtures/history';
import { SITE_LINK } from '@test/fixtures/links';
import { storeProfilePassword } from '@test/fixtures/storeProfilePassword';
import { mockBackButton } from '@test/screens/mockBackButton';
import { advanceTime, openRoute, renderApp } from '@test/screens/renderApp';
import { pressButtons, submitLogin } from '@test/screens/userActions';

const CONTROLLER_ROW = /front-entrance/;
const DEFAULT_PASSWORD_SWITCH = 'Use stored default password';
const OLD_KEY = { hostKeyType: 'ssh-ed25519', fingerprintSha256: 'SHA256:AAAABBBB' };

let phone: SimulatedPhone;
let services: FakeServices;

beforeEach(async () => {
  phone = createSimulatedPhone();
  services = await launchFakeServices({ phone });
});

async function renderLogin() {
  await renderApp(services);
  await pressButtons(CONTROLLER_ROW);
}

function toggleSwitch(name: string) {
  fireEvent.press(screen.getByRole('switch', { name }));
}

it('leads to Discovery when no controller is chosen', async () => {
  await renderApp(services, { initialUrl: '/login' });

  expect(screen).toHavePathname('/');
});

it('continues to the check of a history record', async () => {
  const record = createHistoryRecord({ status: 'notVerified' });
  jest.spyOn(services.history, 'getSnapshot').mockReturnValue([record]);
  const store = await renderApp(services);
  const endpoint = { host: FRONT_ENTRANCE.ip, port: 22 };
  store.set(loginTargetAtom, { ...FRONT_ENTRANCE, endpoint, recordIdToCheck: record.id });
  await openRoute('/login');

  await submitLogin();
  await pressButtons('Trust');

  expect(screen).toHavePathname('/history/check');
});

describe('without a stored password', () => {
  beforeEach(renderLogin);

  it('opens the overview after the key is trusted', async () => {
    await submitLogin();
    await pressButtons('Trust');

    expect(screen).toHavePathname('/controller');
  });

  it('copies the address and the MAC on press and hold', async () => {
    fireEvent(screen.getByText(FRONT_ENTRANCE.ip), 'longPress');
    await advanceTime(0);

    expect(setStringAsync).toHaveBeenCalledWith('10.20.4.50 02:4C:57:10:A1:3F');
  });

  it('shows no switch', () => {
    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('focuses the empty username', () => {
    expect(screen.getByLabelText('Username')).toHaveProp('autoFocus', true);
  });

  it('asks for a missing password', async () => {
    await submitLogin('');

    expect(screen.getByText('Enter the password')).toBeOnTheScreen();
  });

  it('shows a rejected password beside its field', async () => {
    await submitLogin(WRONG_PASSWORD);
    await pressButtons('Trust');

    expect(screen.getByHintText(/Wrong username or password/)).toHaveAccessibleName('Password');
  });

  it('aborts the attempt when the screen is left', async () => {
    const readHostKey = jest.spyOn(services.controllerLink, 'readHostKey');
    services.controllerLink.queueReply('readHostKey', new Promise(() => undefined));
    await submitLogin();

    act(() => router.back());

    expect(readHostKey).toHaveBeenCalledWith(
      expect.anything(),
      expect.objectContaining({ aborted: true }),
    );
  });

  it('ignores a reply that arrives after Cancel', async () => {
    services.controllerLink.queueReply(
      'readHostKey',
      new Promise((resolve) => setTimeout(() => resolve({ status: 'refused' }), 1000)),
    );
    await submitLogin();

    await pressButtons('Cancel');
    await advanceTime(1000);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it.each([
    ['noAnswer', 'No answer'],
    ['refused', 'Connection refused'],
    ['blockedByVpn', 'A VPN blocks the cable'],
    ['noCommonAlgorithm', 'No secure connection possible'],
    ['hostKeyMismatch', 'Identity changed while connecting'],
    ['otherDevice', 'Another controller answers'],
    ['unsupportedModel', 'Model not supported'],
    ['protocolError', 'Unexpected reply'],
  ] as const)('shows the failure %s as "%s"', async (status, expectedTitle) => {
    services.controllerLink.queueReply('openConnection', { status });

    await submitLogin();
    await pressButtons('Trust');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it.each([
    [{ ...SITE_LINK, ip: '192.168.42.129' }, /10\.20\.4\.0\/24.*192\.168\.42\.0\/24/],
    [{ ...SITE_LINK, prefix: 28 }, /10\.20\.4\.48\/28.*10\.20\.4\.16\/28/],
    [{ status: 'disconnected' } as const, /Plug in the adapter/],
  ])('names the link %j as the cause of no answer', async (link, expectedMessage) => {
    act(() => services.discovery.updateSnapshot({ link }));
    services.discovery.queueReply('probeEndpoint', { status: 'noAnswer' });

    await submitLogin();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('after three rejected passwords', () => {
  beforeEach(async () => {
    await renderLogin();
    await submitLogin(WRONG_PASSWORD);
    await pressButtons('Trust', 'Log in', 'Log in');
  });

  it('disables the button for 30 s', () => {
    expect(screen.getByRole('button', { name: 'Try again in 30 s' })).toBeDisabled();
  });

  it('continues the countdown after the screen is left', async () => {
    await pressButtons('Back');
    await advanceTime(10_000);
    await pressButtons(CONTROLLER_ROW);

    expect(screen.getByRole('button', { name: 'Try again in 20 s' })).toBeDisabled();
  });

  it('logs in when the countdown has ended', async () => {
    await advanceTime(30_000);
    await submitLogin();

    expect(screen).toHavePathname('/controller');
  });
});

describe('with a changed key', () => {
  beforeEach(async () => {
    await services.trustedHosts.trustHost({ ...FRONT_ENTRANCE, ...OLD_KEY });
    await renderLogin();
  });

  it('shows the old and the new fingerprint', async () => {
    await submitLogin();

    expect(screen.getByText('AAAA BBBB')).toBeOnTheScreen();
    expect(screen.getByText(/^(\S{4} ){10}\S{3}$/)).toBeOnTheScreen();
  });

  it('logs in after the second confirmation', async () => {
    await submitLogin();
    await pressButtons('Replace and continue', 'Replace key');

    expect(screen).toHavePathname('/controller');
  });

  it('disconnects when the sheet is dismissed', async () => {
    const pressBackButton = mockBackButton();
    await submitLogin();

    pressBackButton();

    expect(screen.getByRole('button', { name: 'Log in' })).toBeOnTheScreen();
    expect(services.controllerLink.loginAttempts).toEqual([]);
  });
});

describe('with a stored default password', () => {
  beforeEach(async () => {
    await services.defaultCredential.saveCredential(TEST_LOGIN, '');
    phone.promptCount = 0;
  });

  it('logs in with the switch, Log in, Trust and one device prompt', async () => {
    await renderLogin();

    toggleSwitch(DEFAULT_PASSWORD_SWITCH);
    await pressButtons('Log in', 'Trust');

    expect(screen).toHavePathname('/controller');
    expect(phone.promptCount).toBe(1);
  });

  it('sends the typed password while the switch is off', async () => {
    await renderLogin();

    await submitLogin(WRONG_PASSWORD);
    await pressButtons('Trust');

    expect(services.controllerLink.loginAttempts).toMatchObject([{ password: WRONG_PASSWORD }]);
  });

  it('prefers the last username of the controller to the default one', async () => {
    await services.trustedHosts.trustHost({ ...FRONT_ENTRANCE, ...OLD_KEY });
    await services.trustedHosts.recordLogin({ ...FRONT_ENTRANCE, ...TEST_LOGIN });
    await services.defaultCredential.changeUsername(TEST_LOGIN.username.toUpperCase());

    await renderLogin();

    expect(screen.getByLabelText('Username')).toHaveDisplayValue(TEST_LOGIN.username);
  });

  it.each([
    ['Stored password not unlocked', () => phone.cancelNextPrompt()],
    ['This phone has no screen lock', () => phone.setScreenLock('none')],
    ['The stored password was erased', () => phone.invalidateBiometrics()],
  ])('shows "%s" when the read fails for that reason', async (expectedTitle, injectFault) => {
    await renderLogin();
    injectFault();

    toggleSwitch(DEFAULT_PASSWORD_SWITCH);
    await pressButtons('Log in');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('turns the switch off once the password is invalidated', async () => {
    phone.invalidateBiometrics();
    await renderLogin();

    toggleSwitch(DEFAULT_PASSWORD_SWITCH);
    await pressButtons('Log in');

    expect(screen.getByRole('switch', { checked: false })).toBeDisabled();
  });

  it('sends the password of the profile that configured the controller', async () => {
    const { profiles, controllerLink } = services;
    await storeProfilePassword(services);
    jest.spyOn(profiles, 'findPasswordProfile').mockReturnValue(profiles.getSnapshot()[0]);
    await renderLogin();

    toggleSwitch('Use password of “Head office”');
    await pressButtons('Log in', 'Trust');

    expect(controllerLink.loginAttempts).toMatchObject([{ password: SITE_PROFILE_PASSWORD }]);
  });
});
