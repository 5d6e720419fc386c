import { decideTrust } from '@controller/session/hostKeyTrust';
import { WRONG_PASSWORD } from '@dev/simulator/credentials';
import { FRONT_ENTRANCE } from '@dev/simulator/defaultControllers';
import { SSHD_LOG_PATH } from '@dev/testbed/device/daemons';
import { waitUntil } from '@dev/testbed/waitUntil';

import { setUpTestbed } from './setUpTestbed';

const { context, connectController } = setUpTestbed();

function inspectController() {
  const { controllerLogin, signal } = context.app;
  return controllerLogin.inspectEndpoint({ host: FRONT_ENTRANCE.ip, port: 22 }, null, signal);
}

function authenticateUser(parameters) {
  return context.app.controllerLogin.authenticateUser(parameters, context.app.signal);
}

it('computes the fingerprint that ssh-keygen -l prints', async () => {
  const host = await context.testbed.addController(FRONT_ENTRANCE);

  const { fingerprint } = await inspectController();

  expect(fingerprint).toEqual({
    hostKeyType: 'ssh-ed25519',
    fingerprintSha256: await host.readFingerprint(),
  });
});

it('treats a regenerated host key as changed', async () => {
  const host = await context.testbed.addController(FRONT_ENTRANCE);
  const trusted = await inspectController();

  await host.regenerateHostKey();
  const presented = await inspectController();

  expect(decideTrust(presented.fingerprint, trusted.fingerprint)).toBe('changed');
});

it('sends no password after the host key was regenerated', async () => {
  const { host, session } = await connectController();
  await host.regenerateHostKey();
  const attemptCount = host.countPasswordAttempts();

  const result = await authenticateUser(session);

  expect(result).toEqual({ status: 'hostKeyMismatch' });
  expect(host.countPasswordAttempts()).toBe(attemptCount);
});

it('sends a wrong password once', async () => {
  const { host, session } = await connectController();
  const attemptCount = host.countPasswordAttempts();

  const result = await authenticateUser({ ...session, password: WRONG_PASSWORD });
  await waitUntil(() => host.readFile(SSHD_LOG_PATH).includes('authenticating user'));

  expect(result).toEqual({ status: 'authenticationFailed' });
  expect(host.countPasswordAttempts()).toBe(attemptCount + 1);
});
