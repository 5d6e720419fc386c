import { WRONG_PASSWORD } from '@dev/simulator/credentials';
import { LOADING_DOCK } from '@dev/simulator/defaultControllers';
import { createLinkFixture } from '@test/fixtures/sessionFixture';
import { advanceTimersUntil, resolveWithTimers } from '@test/setup/advanceTimers';

import { createControllerLink } from './controllerLink';
import { SshError } from '../sshError';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function openConnection({ controllerLink, parameters }, signal = new AbortController().signal) {
  return resolveWithTimers(controllerLink.openConnection(parameters, signal));
}

it('identifies the controller on a new connection', async () => {
  const { connection } = await openConnection(createLinkFixture());

  expect(connection.identity).toEqual({
    mac: '024C5710A13F',
    model: 'DC-400',
    firmware: '3.8.2',
    name: 'front-entrance',
  });
});

it('sends no password to a host with another key', async () => {
  const fixture = createLinkFixture();
  fixture.controller.regenerateHostKey();

  expect(await openConnection(fixture)).toEqual({ status: 'hostKeyMismatch' });
  expect(fixture.site.traffic.logins).toEqual([]);
});

it.each([
  ['otherDevice', ({ parameters }) => (parameters.mac = LOADING_DOCK.mac)],
  ['unsupportedModel', ({ controller }) => (controller.identity.model = 'DC-200')],
  ['authenticationFailed', ({ parameters }) => (parameters.password = WRONG_PASSWORD)],
  ['protocolError', ({ site }) => site.failNextCall('identify')],
  ['noAnswer', ({ controller }) => controller.powerOff()],
  ['refused', ({ parameters }) => (parameters.endpoint.port = 2222)],
  ['blockedByVpn', ({ site }) => site.setConditions({ isBlockedByVpn: true })],
])('resolves with %s and leaves no connection open', async (status, arrangeFailure) => {
  const fixture = createLinkFixture();
  arrangeFailure(fixture);

  expect(await openConnection(fixture)).toEqual({ status });
  expect(fixture.site.countOpenResources().sshConnectionCount).toBe(0);
});

it('reports a key exchange without a common algorithm', async () => {
  const error = new SshError('noCommonAlgorithm', 'no matching cipher');
  const controllerLink = createControllerLink({ readHostKey: () => Promise.reject(error) });

  const result = await controllerLink.readHostKey(
    { host: '10.20.4.50', port: 22 },
    new AbortController().signal,
  );

  expect(result).toEqual({ status: 'noCommonAlgorithm' });
});

describe('cancellation', () => {
  it.each(['openConnection', 'identify'])(
    'during %s resolves at once and closes the connection',
    async (callKind) => {
      const { site, controllerLink, parameters } = createLinkFixture();
      const abortController = new AbortController();
      const pendingLogin = controllerLink.openConnection(parameters, abortController.signal);
      await advanceTimersUntil(() => site.traffic.sshCalls.some(({ kind }) => kind === callKind));

      abortController.abort();

      expect(await pendingLogin).toEqual({ status: 'canceled' });
      await jest.runAllTimersAsync();
      expect(site.countOpenResources().sshConnectionCount).toBe(0);
    },
  );

  it('before the call sends nothing', async () => {
    const fixture = createLinkFixture();

    await openConnection(fixture, AbortSignal.abort());

    expect(fixture.site.traffic.sshCalls).toEqual([]);
  });
});
