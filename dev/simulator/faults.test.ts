import { TEST_LOGIN } from './credentials';
import { FRONT_ENTRANCE } from './defaultControllers';
import { CONFIG_PATH } from './firmware/doorctl';
import { createSimulatedSite } from './simulatedSite';

const ENDPOINT = { host: FRONT_ENTRANCE.ip, port: 22 };
const TIMEOUT_MS = 1000;

let site;
let controller;
let connection;

function openConnection(expectedHostKey = controller.hostKey) {
  const options = { endpoint: ENDPOINT, expectedHostKey, timeoutMs: TIMEOUT_MS, ...TEST_LOGIN };
  return site.transports.sshClient.openConnection(options);
}

/** Resolves with the exit code, or with the error code of a rejection. */
async function runCommand(command) {
  const outcome = connection.executeCommand(command, TIMEOUT_MS).then(
    ({ exitCode }) => exitCode,
    ({ code }) => code,
  );
  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
  return outcome;
}

function editConfigFile(oldText, newText) {
  controller.writeConfigFile(controller.readConfigFile().replace(oldText, newText));
}

beforeEach(async () => {
  jest.useFakeTimers();
  site = createSimulatedSite({ latencyMs: 0 });
  controller = site.getController(FRONT_ENTRANCE.mac);
  connection = await openConnection();
});
afterEach(() => jest.useRealTimers());

it.each([
  ['error', 1, 8080],
  ['silence', 'timeout', 8080],
  ['silenceAfterEffect', 'timeout', 8443],
  ['dropBeforeEffect', 'connectionClosed', 8080],
  ['dropAfterEffect', 'connectionClosed', 8443],
  ['reboot', 'timeout', 8443],
  ['ignoredField', 0, 8080],
])('under the fault %s, apply ends with %s and port %d', async (kind, outcome, port) => {
  editConfigFile('8080', '8443');
  site.injectFault({ kind });

  expect(await runCommand('doorctl apply')).toBe(outcome);
  expect(controller.activeConfig.server.port).toBe(port);
});

it.each([
  [{ callIndex: 1 }, [0, 1, 0]],
  [{ callIndex: 1, isPersistent: true }, [0, 1, 1]],
  [{ callKind: 'readClock' }, [0, 0, 1]],
])('injects a fault with %j at the selected calls', async (selector, expectedExitCodes) => {
  site.injectFault({ kind: 'error', ...selector });

  const exitCodes = [
    await runCommand('doorctl identify'),
    await runCommand('doorctl read-config'),
    await runCommand('doorctl read-clock'),
  ];

  expect(exitCodes).toEqual(expectedExitCodes);
});

it('leaves half of the file after a partial upload', async () => {
  site.injectFault({ kind: 'partialUpload' });

  await expect(connection.uploadFile(CONFIG_PATH, 'abcd', TIMEOUT_MS)).rejects.toThrow();

  expect(controller.readConfigFile()).toBe('ab');
});

it('logs a password that reaches an impostor', async () => {
  site.injectFault({ kind: 'otherHostKey' });
  const impostorKey = await site.transports.sshClient.readHostKey(ENDPOINT, TIMEOUT_MS);

  await expect(openConnection(impostorKey)).rejects.toThrow();

  expect(site.traffic.logins.at(-1).hostId).toBe(`impostor@${FRONT_ENTRANCE.mac}`);
});

it('sends no password when the host key is not the expected one', async () => {
  const oldKey = controller.hostKey;
  controller.regenerateHostKey();
  site.traffic.clear();

  await expect(openConnection(oldKey)).rejects.toMatchObject({ code: 'hostKeyMismatch' });

  expect(site.traffic.logins).toEqual([]);
});

it.each([
  [0, 'timeout'],
  [100, 0],
])('with activationDelayMs %d, an address change ends with %s', async (delayMs, outcome) => {
  controller.timing.activationDelayMs = delayMs;
  editConfigFile('10.20.4.50', '10.20.4.60');

  expect(await runCommand('doorctl apply')).toBe(outcome);
});

it('silences a connection when the cable is pulled', async () => {
  site.unplugCable();

  expect(await runCommand('doorctl identify')).toBe('timeout');
});

it('counts a connection until it is closed', async () => {
  const countWhileOpen = site.countOpenResources().sshConnectionCount;

  await connection.close();

  expect([countWhileOpen, site.countOpenResources().sshConnectionCount]).toEqual([1, 0]);
});
