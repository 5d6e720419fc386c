import { createControllerLogin } from '@controller/session/controllerLogin';
import { SHELL_CHARACTER_PASSWORD, TEST_LOGIN, WRONG_PASSWORD } from '@dev/simulator/credentials';
import { FRONT_ENTRANCE } from '@dev/simulator/defaultControllers';
import { createHostKey } from '@dev/simulator/hostKey';
import { createSimulatedPhone } from '@dev/simulator/simulatedPhone';
import { createFakeController } from '@test/fakes/fakeController';
import { launchFakeServices } from '@test/fakes/launchFakeServices';

import { createLoginFlow } from './loginFlow';

const TARGET = { ...FRONT_ENTRANCE, endpoint: { host: FRONT_ENTRANCE.ip, port: 22 } };
const WRONG_LOGIN = { ...TEST_LOGIN, password: WRONG_PASSWORD };

async function createFixture() {
  const controller = createFakeController();
  const phone = createSimulatedPhone();
  const services = await launchFakeServices({ controllers: [controller], phone });
  const reportEvent = jest.spyOn(services.diagnostics, 'reportEvent');
  const startSession = jest.fn();
  const controllerLogin = createControllerLogin(services);
  const flow = createLoginFlow(TARGET, { ...services, controllerLogin, startSession });
  return { ...services, controller, phone, flow, reportEvent, startSession };
}

/** The key is trusted, one password has been rejected, and `loginAttempts` is empty. */
async function createTrustedFixture() {
  const fixture = await createFixture();
  await fixture.flow.submitLogin(WRONG_LOGIN);
  await fixture.flow.acceptHostKey();
  fixture.controllerLink.loginAttempts.length = 0;
  return fixture;
}

async function createChangedKeyFixture() {
  const fixture = await createTrustedFixture();
  fixture.controller.hostKey = createHostKey('regenerated');
  await fixture.flow.submitLogin(TEST_LOGIN);
  return fixture;
}

function createStoredLogin() {
  const password = jest.fn().mockResolvedValue({ ...TEST_LOGIN, status: 'unlocked' });
  return { ...TEST_LOGIN, password };
}

describe('a first contact', () => {
  it('sends no password before the key is accepted', async () => {
    const { flow, controllerLink } = await createFixture();

    await flow.submitLogin(TEST_LOGIN);

    expect(flow.getSnapshot().status).toBe('firstContact');
    expect(controllerLink.loginAttempts).toEqual([]);
  });

  it('logs in once when the key is accepted twice', async () => {
    const { flow, startSession } = await createFixture();
    await flow.submitLogin(TEST_LOGIN);

    await Promise.all([flow.acceptHostKey(), flow.acceptHostKey()]);

    expect(startSession).toHaveBeenCalledTimes(1);
  });

  it('pins the key that the user saw', async () => {
    const { flow, controller } = await createFixture();
    await flow.submitLogin(TEST_LOGIN);
    controller.hostKey = createHostKey('impostor');

    await flow.acceptHostKey();

    expect(flow.getSnapshot()).toMatchObject({ error: 'hostKeyMismatch' });
  });

  it('trusts no key after a cancel', async () => {
    const { flow, trustedHosts } = await createFixture();
    await flow.submitLogin(TEST_LOGIN);

    flow.cancelLogin();
    await flow.acceptHostKey();

    expect(trustedHosts.getSnapshot()).toEqual([]);
  });

  it('sends no password when the trust record cannot be saved', async () => {
    const { flow, phone, controllerLink } = await createFixture();
    await flow.submitLogin(TEST_LOGIN);
    phone.failNextOperation('storageWrite');

    await flow.acceptHostKey();

    expect(flow.getSnapshot()).toMatchObject({ error: 'trustNotSaved' });
    expect(controllerLink.loginAttempts).toEqual([]);
  });
});

describe('a changed key', () => {
  it('is reported without its fingerprint', async () => {
    const { reportEvent } = await createChangedKeyFixture();

    expect(reportEvent).toHaveBeenLastCalledWith('hostKeyChanged');
  });

  it.each(['acceptHostKey', 'requestKeyReplacement'] as const)(
    'gets no password after %s alone',
    async (methodName) => {
      const { flow, controllerLink } = await createChangedKeyFixture();

      await flow[methodName]();

      expect(controllerLink.loginAttempts).toEqual([]);
    },
  );

  it('replaces the trusted key after the second confirmation', async () => {
    const { flow, trustedHosts } = await createChangedKeyFixture();
    const [{ fingerprintSha256 }] = trustedHosts.getSnapshot();

    flow.requestKeyReplacement();
    await flow.acceptHostKey();

    expect(trustedHosts.getSnapshot()).toEqual([
      expect.not.objectContaining({ fingerprintSha256 }),
    ]);
  });
});

describe('a trusted key', () => {
  it('logs in once for two simultaneous submits', async () => {
    const { flow, startSession } = await createTrustedFixture();

    await Promise.all([flow.submitLogin(TEST_LOGIN), flow.submitLogin(TEST_LOGIN)]);

    expect(startSession).toHaveBeenCalledTimes(1);
  });

  it('gets the username trimmed and the password unchanged', async () => {
    const { flow, controllerLink } = await createTrustedFixture();
    const login = { ...TEST_LOGIN, password: SHELL_CHARACTER_PASSWORD };

    await flow.submitLogin({ ...login, username: ` ${login.username}\n` });

    expect(controllerLink.loginAttempts).toMatchObject([login]);
  });

  it('starts the session when the last username cannot be saved', async () => {
    const { flow, phone } = await createTrustedFixture();
    phone.failNextOperation('storageWrite');

    await flow.submitLogin(TEST_LOGIN);

    expect(flow.getSnapshot().status).toBe('connected');
  });

  it('reports a failed login with its code', async () => {
    const { flow, discovery, reportEvent } = await createTrustedFixture();
    discovery.queueReply('probeEndpoint', { status: 'refused' });

    await flow.submitLogin(TEST_LOGIN);

    expect(reportEvent).toHaveBeenLastCalledWith('loginFailed', 'refused');
  });

  it('closes a connection that opens after a cancel', async () => {
    const { flow, controllerLink, startSession } = await createTrustedFixture();
    jest.spyOn(controllerLink, 'openConnection').mockImplementationOnce((parameters) => {
      flow.cancelLogin();
      return controllerLink.openConnection(parameters);
    });

    await flow.submitLogin(TEST_LOGIN);

    expect(controllerLink.openConnections.size).toBe(0);
    expect(startSession).not.toHaveBeenCalled();
  });
});

describe('a stored password', () => {
  it('is unlocked before the connecting state begins', async () => {
    const { flow } = await createTrustedFixture();
    const statuses: string[] = [];
    flow.addSnapshotListener(() => statuses.push(flow.getSnapshot().status));

    await flow.submitLogin(createStoredLogin());

    expect(statuses).toEqual(['unlocking', 'connecting', 'connected']);
  });

  it('is not sent when the login is canceled during its prompt', async () => {
    const { flow, controllerLink } = await createTrustedFixture();
    const submission = flow.submitLogin(createStoredLogin());

    flow.cancelLogin();
    await submission;

    expect(controllerLink.loginAttempts).toEqual([]);
  });

  it('is not read during the login pause', async () => {
    const { flow } = await createTrustedFixture();
    const storedLogin = createStoredLogin();
    await flow.submitLogin(WRONG_LOGIN);
    await flow.submitLogin(WRONG_LOGIN);

    await flow.submitLogin(storedLogin);

    expect(storedLogin.password).not.toHaveBeenCalled();
  });

  it('ends the attempt when the keystore fails', async () => {
    const { flow } = await createFixture();
    const storedLogin = createStoredLogin();
    storedLogin.password.mockRejectedValue(new Error('injected keystore failure'));

    await flow.submitLogin(storedLogin);

    expect(flow.getSnapshot()).toMatchObject({ status: 'idle', error: 'passwordUnreadable' });
  });
});
