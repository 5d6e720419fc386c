import { SSH_ERROR_CODES } from '@controller/sshError';
import { MAX_COMMAND_OUTPUT_BYTES } from '@controller/transports';
import { TEST_LOGIN } from '@dev/simulator/credentials';
import { DISCONNECTED_LINK, SITE_LINK, TETHERED_LINK } from '@test/fixtures/links';

import { sshClient } from './sshClient';
import { sshClientModule } from '../../modules/ssh-client/SshClientModule';
import { wiredNetworkModule } from '../../modules/wired-network/WiredNetworkModule';

jest.mock('../../modules/ssh-client/SshClientModule', () => ({
  sshClientModule: new (jest.requireActual('expo').EventEmitter)(),
}));
jest.mock('../../modules/wired-network/WiredNetworkModule', () => ({
  wiredNetworkModule: { getLink: jest.fn() },
}));

const ENDPOINT = { host: '10.20.4.50', port: 22 };
const HOST_KEY = { type: 'ssh-ed25519', base64: 'AAAAC3NzaC1lZDI1NTE5' };
const TIMEOUT_MS = 5000;

const openConnection = () =>
  sshClient.openConnection({
    endpoint: ENDPOINT,
    expectedHostKey: HOST_KEY,
    timeoutMs: TIMEOUT_MS,
    ...TEST_LOGIN,
  });
const getLastConnectionId = () => sshClientModule.openConnection.mock.lastCall[0];
const createCodedError = (code, message = 'Rejected') =>
  Object.assign(new Error(message), { code });

async function emitCloseEvent(connectionId) {
  sshClientModule.emit('onConnectionClose', { connectionId });
}

beforeEach(() => {
  wiredNetworkModule.getLink.mockReturnValue(SITE_LINK);
  sshClientModule.removeAllListeners('onConnectionClose');
  Object.assign(sshClientModule, {
    readHostKey: jest.fn().mockResolvedValue(HOST_KEY),
    openConnection: jest.fn().mockResolvedValue(),
    executeCommand: jest.fn().mockResolvedValue({ stdout: '', stderr: '', exitCode: 0 }),
    uploadFile: jest.fn().mockResolvedValue(),
    closeConnection: jest.fn().mockResolvedValue(),
  });
});

describe('native arguments', () => {
  it.each([
    [SITE_LINK, 'eth0'],
    [TETHERED_LINK, null],
  ])('selects the interface for the link %j', async (link, interfaceName) => {
    wiredNetworkModule.getLink.mockReturnValue(link);

    await sshClient.readHostKey(ENDPOINT, TIMEOUT_MS);

    expect(sshClientModule.readHostKey).toHaveBeenCalledWith(
      { ...ENDPOINT, interfaceName },
      TIMEOUT_MS,
    );
  });

  it('rounds a fractional timeout up', async () => {
    await sshClient.readHostKey(ENDPOINT, 2.5);

    expect(sshClientModule.readHostKey).toHaveBeenCalledWith(expect.anything(), 3);
  });

  it('pins the host key of a login', async () => {
    await openConnection();

    expect(sshClientModule.openConnection).toHaveBeenCalledWith(
      expect.any(Number),
      { ...ENDPOINT, interfaceName: 'eth0' },
      { expectedHostKeyBase64: HOST_KEY.base64, ...TEST_LOGIN },
      TIMEOUT_MS,
    );
  });

  it.each([
    ['executeCommand', ['id', 10], 'executeCommand', ['id', MAX_COMMAND_OUTPUT_BYTES, 10]],
    ['uploadFile', ['/config.json', '{}', 10], 'uploadFile', ['/config.json', '{}', 10]],
    ['close', [], 'closeConnection', []],
  ])('addresses %s to its own connection', async (method, args, nativeMethod, expectedArgs) => {
    const connection = await openConnection();
    const connectionId = getLastConnectionId();
    await openConnection();

    await connection[method](...args);

    expect(sshClientModule[nativeMethod]).toHaveBeenCalledWith(connectionId, ...expectedArgs);
  });
});

describe('errors', () => {
  it.each(SSH_ERROR_CODES)('keeps the native code %s', async (code) => {
    sshClientModule.openConnection.mockRejectedValue(createCodedError(code));

    await expect(openConnection()).rejects.toMatchObject({ name: 'SshError', code });
  });

  it.each(['executeCommand', 'uploadFile'])('rejects %s with an SshError', async (method) => {
    sshClientModule[method].mockRejectedValue(createCodedError('timeout'));
    const connection = await openConnection();

    await expect(connection[method]()).rejects.toMatchObject({ name: 'SshError', code: 'timeout' });
  });

  it('drops the message of an error from Expo, which can quote the password', async () => {
    const error = createCodedError('ERR_ARGUMENT_CAST', `Cannot cast '${TEST_LOGIN.password}'`);
    sshClientModule.openConnection.mockRejectedValue(error);

    await expect(openConnection()).rejects.toMatchObject({
      code: 'protocolError',
      message: expect.not.stringContaining(TEST_LOGIN.password),
    });
  });

  it('rejects with unreachable without a cable', async () => {
    wiredNetworkModule.getLink.mockReturnValue(DISCONNECTED_LINK);

    await expect(openConnection()).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('leaves no native listener after a failed login', async () => {
    sshClientModule.openConnection.mockRejectedValue(createCodedError('authenticationFailed'));

    await Promise.allSettled([openConnection()]);

    expect(sshClientModule.listenerCount('onConnectionClose')).toBe(0);
  });
});

describe('close listener', () => {
  const listener = jest.fn();

  beforeEach(() => listener.mockClear());

  it('runs when its connection closes', async () => {
    (await openConnection()).addCloseListener(listener);

    await emitCloseEvent(getLastConnectionId());

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not run when another connection closes', async () => {
    (await openConnection()).addCloseListener(listener);
    await openConnection();

    await emitCloseEvent(getLastConnectionId());

    expect(listener).not.toHaveBeenCalled();
  });

  it('does not run after its removal', async () => {
    (await openConnection()).addCloseListener(listener).remove();

    await emitCloseEvent(getLastConnectionId());

    expect(listener).not.toHaveBeenCalled();
  });

  it('runs for a connection that closed before the login resolved', async () => {
    sshClientModule.openConnection.mockImplementation(emitCloseEvent);

    (await openConnection()).addCloseListener(listener);
    await Promise.resolve();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('leaves no native listener after the close', async () => {
    await openConnection();

    await emitCloseEvent(getLastConnectionId());

    expect(sshClientModule.listenerCount('onConnectionClose')).toBe(0);
  });
});
