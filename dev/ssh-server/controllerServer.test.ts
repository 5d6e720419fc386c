import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { NON_ASCII_PASSWORD, TEST_LOGIN, WRONG_PASSWORD } from '@dev/simulator/credentials';
import { FRONT_ENTRANCE } from '@dev/simulator/defaultControllers';
import { nodeSshClient } from '@dev/testbed/transports/sshClient';
import { nodeTcpProbe } from '@dev/testbed/transports/tcpProbe';

import { startControllerServer } from './controllerServer';
import { loadPrivateHostKey } from './hostKeyFile';

const TIMEOUT_MS = 30_000;
const TEMPORARY_PATH = '/etc/doorctl/config.json.tmp';
const keyDirectory = mkdtempSync(path.join(tmpdir(), 'latchwire-'));

let server;

function startServer() {
  return startControllerServer({
    address: { ip: '127.0.0.1', prefix: 8 },
    controllerOptions: { ...FRONT_ENTRANCE, port: 0, hasMdns: false, restartDelayMs: 600_000 },
    privateHostKey: loadPrivateHostKey(path.join(keyDirectory, 'host-key.pem')),
    logEvent: jest.fn(),
  });
}

const getEndpoint = () => ({ host: '127.0.0.1', port: server.controller.port });
const readHostKey = () => nodeSshClient.readHostKey(getEndpoint(), TIMEOUT_MS);

async function openConnection(overrides = {}) {
  return nodeSshClient.openConnection({
    endpoint: getEndpoint(),
    expectedHostKey: await readHostKey(),
    timeoutMs: TIMEOUT_MS,
    ...TEST_LOGIN,
    ...overrides,
  });
}

beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.stop());
afterAll(() => rmSync(keyDirectory, { recursive: true }));

it('sends the identify banner', async () => {
  const { signal } = new AbortController();

  const result = await nodeTcpProbe.probeTcpPort(getEndpoint(), TIMEOUT_MS, signal);

  expect(result.receivedText).toMatch(/^SSH-2\.0-\S+ doorctl model=DC-400 mac=024C5710A13F name=/);
});

it('keeps its host key across a restart', async () => {
  const firstKey = await readHostKey();

  server.stop();
  server = await startServer();

  expect(await readHostKey()).toEqual(firstKey);
});

it('rejects a wrong password', async () => {
  await expect(openConnection({ password: WRONG_PASSWORD })).rejects.toMatchObject({
    code: 'authenticationFailed',
  });
});

it('receives no password from a client that expects another key', async () => {
  const acceptsLogin = jest.spyOn(server.controller, 'acceptsLogin');

  const attempt = openConnection({ expectedHostKey: { type: 'ssh-ed25519', base64: 'AAAA' } });

  await expect(attempt).rejects.toMatchObject({ code: 'hostKeyMismatch' });
  expect(acceptsLogin).not.toHaveBeenCalled();
});

it('reports the served address as its lease', async () => {
  const connection = await openConnection();

  const { stdout } = await connection.executeCommand('doorctl read-config', TIMEOUT_MS);

  expect(JSON.parse(stdout).network).toMatchObject({ mode: 'dhcp', ip: '127.0.0.1', prefix: 8 });
});

it('returns the exit code and stderr of a failed command', async () => {
  const connection = await openConnection();

  const result = await connection.executeCommand('uptime', TIMEOUT_MS);

  expect(result).toEqual({ stdout: '', stderr: 'sh: uptime: not found\n', exitCode: 127 });
});

it('stores a multi-packet UTF-8 upload with mode 0600', async () => {
  const connection = await openConnection();
  const content = NON_ASCII_PASSWORD.repeat(5000);

  await connection.uploadFile(TEMPORARY_PATH, content, TIMEOUT_MS);

  expect(server.controller.files.get(TEMPORARY_PATH)).toEqual({ content, mode: 0o600 });
});

it('refuses an upload outside the config directory', async () => {
  const connection = await openConnection();

  await expect(connection.uploadFile('/var/notes', '', TIMEOUT_MS)).rejects.toMatchObject({
    code: 'uploadFailed',
  });
});

it('leaves an open connection silent while it restarts', async () => {
  const connection = await openConnection();

  server.controller.reboot();

  await expect(connection.executeCommand('doorctl identify', 200)).rejects.toMatchObject({
    code: 'timeout',
  });
});

it('resets new connections when SSH is off', async () => {
  server.controller.changeConfig((config) => {
    config.security.sshEnabled = false;
  });

  await expect(readHostKey()).rejects.toMatchObject({ code: 'connectionClosed' });
});
