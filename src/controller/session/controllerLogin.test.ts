import { WRONG_PASSWORD } from '@dev/simulator/credentials';
import { FRONT_ENTRANCE, LOADING_DOCK } from '@dev/simulator/defaultControllers';
import { createLinkFixture } from '@test/fixtures/sessionFixture';
import { resolveWithTimers } from '@test/setup/advanceTimers';

import { createControllerLogin } from './controllerLogin';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const { ip, mac } = FRONT_ENTRANCE;

function createLoginFixture() {
  const fixture = createLinkFixture();
  const { parameters } = fixture;
  const login = createControllerLogin({ ...fixture, computeSha256: async (bytes) => bytes });
  const abortController = new AbortController();
  const { signal } = abortController;

  function authenticateUser(overrides = {}) {
    return resolveWithTimers(login.authenticateUser({ ...parameters, ...overrides }, signal));
  }

  return {
    ...fixture,
    login,
    abortController,
    authenticateUser,
    inspectEndpoint: (expectedMac = mac) =>
      resolveWithTimers(login.inspectEndpoint(parameters.endpoint, expectedMac, signal)),
    async sendWrongPasswords(attemptCount) {
      for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) {
        await authenticateUser({ password: WRONG_PASSWORD });
      }
    },
  };
}

/** Another controller with the same address and host key, as when both are new from the factory. */
function replaceController({ site, controller }) {
  site.removeHost(controller);
  site.addController({ ...LOADING_DOCK, ip }).hostKey = controller.hostKey;
}

describe('inspectEndpoint', () => {
  it('takes the identity from the banner and reads the host key, without a login', async () => {
    const { site, controller, inspectEndpoint } = createLoginFixture();

    expect(await inspectEndpoint(null)).toMatchObject({
      identity: { mac, model: 'DC-400' },
      hostKey: controller.hostKey,
      fingerprint: { hostKeyType: controller.hostKey.type },
    });
    expect(site.traffic.logins).toEqual([]);
  });

  it.each([
    ['otherDevice', 'another MAC', replaceController],
    [
      'unsupportedModel',
      'another model',
      ({ controller }) => (controller.identity.model = 'DC-200'),
    ],
    [
      'notController',
      'an SSH server',
      ({ site }) => site.addOrdinaryHost({ kind: 'sshServer', ip }),
    ],
    [
      'notController',
      'a silent port',
      ({ site }) => site.addOrdinaryHost({ kind: 'silentPort', ip }),
    ],
    ['refused', 'a closed port', ({ site }) => site.addOrdinaryHost({ kind: 'refusing', ip })],
    [
      'busy',
      'a penalty',
      ({ discovery }) => (discovery.probeEndpoint = async () => ({ status: 'busy' })),
    ],
    ['noAnswer', 'no host', ({ controller }) => controller.powerOff()],
    ['blockedByVpn', 'a VPN', ({ site }) => site.setConditions({ isBlockedByVpn: true })],
    ['canceled', 'Cancel', ({ abortController }) => abortController.abort()],
  ])('resolves with %s for %s, before any key exchange', async (status, _cause, arrangeFailure) => {
    const fixture = createLoginFixture();
    arrangeFailure(fixture);

    expect(await fixture.inspectEndpoint()).toEqual({ status });
    expect(fixture.site.traffic.sshCalls).toEqual([]);
  });
});

describe('authenticateUser', () => {
  it('connects with the trusted key and the right password', async () => {
    expect(await createLoginFixture().authenticateUser()).toMatchObject({ status: 'connected' });
  });

  it.each([
    ['otherDevice', 'device', replaceController],
    ['hostKeyMismatch', 'key', ({ controller }) => controller.regenerateHostKey()],
  ])(
    'sends no password and resolves with %s when the %s changed after the inspection',
    async (status, _part, changeHost) => {
      const fixture = createLoginFixture();
      await fixture.inspectEndpoint();
      changeHost(fixture);

      expect(await fixture.authenticateUser()).toEqual({ status });
      expect(fixture.site.traffic.logins).toEqual([]);
    },
  );
});

describe('the login pause', () => {
  it('lasts 30 s from the third rejection', async () => {
    const { login, sendWrongPasswords } = createLoginFixture();

    await sendWrongPasswords(3);

    expect(login.getPauseEndMs(mac)).toBe(Date.now() + 30_000);
  });

  it('blocks a login with the correct password', async () => {
    const { site, authenticateUser, sendWrongPasswords } = createLoginFixture();
    await sendWrongPasswords(3);

    expect(await authenticateUser()).toEqual({ status: 'paused' });
    expect(site.traffic.logins).toHaveLength(3);
  });

  it('allows three more attempts when it has ended', async () => {
    const { authenticateUser, sendWrongPasswords } = createLoginFixture();
    await sendWrongPasswords(3);
    jest.setSystemTime(Date.now() + 30_000);

    await sendWrongPasswords(2);

    expect(await authenticateUser()).toMatchObject({ status: 'connected' });
  });

  it('applies to one MAC', async () => {
    const { login, sendWrongPasswords } = createLoginFixture();

    await sendWrongPasswords(3);

    expect(login.getPauseEndMs(LOADING_DOCK.mac)).toBeNull();
  });

  it('counts no failure other than a rejected password', async () => {
    const { site, login, authenticateUser, sendWrongPasswords } = createLoginFixture();
    await sendWrongPasswords(2);
    site.failNextCall('openConnection');

    await authenticateUser();

    expect(login.getPauseEndMs(mac)).toBeNull();
  });

  it('counts from zero after a successful login', async () => {
    const { login, authenticateUser, sendWrongPasswords } = createLoginFixture();
    await sendWrongPasswords(2);
    await authenticateUser();

    await sendWrongPasswords(2);

    expect(login.getPauseEndMs(mac)).toBeNull();
  });
});
