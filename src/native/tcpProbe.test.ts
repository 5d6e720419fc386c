import { DeviceEventEmitter, NativeModules } from 'react-native';

import { DISCONNECTED_LINK, SITE_LINK, TETHERED_LINK } from '@test/fixtures/links';

import { tcpProbe } from './tcpProbe';
import { wiredNetworkModule } from '../../modules/wired-network/WiredNetworkModule';

jest.mock('../../modules/wired-network/WiredNetworkModule', () => ({
  wiredNetworkModule: { getLink: jest.fn() },
}));

jest.mock('react-native-tcp-socket', () => {
  jest.requireActual('react-native').NativeModules.TcpSockets = {
    connect: jest.fn(),
    destroy: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('react-native-tcp-socket');
});

const { connect, destroy } = NativeModules.TcpSockets;
const ENDPOINT = { host: '10.20.4.50', port: 22 };
const TIMEOUT_MS = 800;
const ANDROID_ERROR_PREFIX =
  'failed to connect to /10.20.4.50 (port 22) from /10.20.4.17 (port 40112) after 800ms';

function startProbe() {
  const abortController = new AbortController();
  const result = tcpProbe.probeTcpPort(ENDPOINT, TIMEOUT_MS, abortController.signal);
  const [id, , , options] = connect.mock.lastCall;
  const emitEvent = (name, body) => DeviceEventEmitter.emit(name, { id, ...body });
  return { result, id, options, emitEvent, abortController };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  wiredNetworkModule.getLink.mockReturnValue(SITE_LINK);
});

it('binds the socket to the wired interface', () => {
  const { options } = startProbe();

  expect(options).toStrictEqual({ ...ENDPOINT, connectTimeout: TIMEOUT_MS, interfaceName: 'eth0' });
});

it('leaves the socket unbound while tethering', () => {
  wiredNetworkModule.getLink.mockReturnValue(TETHERED_LINK);

  expect(startProbe().options).not.toHaveProperty('interfaceName');
});

it('opens no socket without a cable', async () => {
  wiredNetworkModule.getLink.mockReturnValue(DISCONNECTED_LINK);

  await tcpProbe.probeTcpPort(ENDPOINT, TIMEOUT_MS, new AbortController().signal);

  expect(connect).not.toHaveBeenCalled();
});

it('reads a version line that arrives in two base64 chunks', async () => {
  const { result, emitEvent } = startProbe();

  emitEvent('connect', { connection: {} });
  emitEvent('data', { data: btoa('SSH-2.0-Open') });
  emitEvent('data', { data: btoa('SSH_9.2\r\n') });

  await expect(result).resolves.toEqual({
    status: 'open',
    receivedText: 'SSH-2.0-OpenSSH_9.2\r\n',
  });
});

it('reports a port that accepts and closes as open', async () => {
  const { result, emitEvent } = startProbe();

  emitEvent('connect', { connection: {} });
  emitEvent('close', { hadError: false });

  await expect(result).resolves.toEqual({ status: 'open', receivedText: '' });
});

it.each([
  ['refused', `${ANDROID_ERROR_PREFIX}: isConnected failed: ECONNREFUSED (Connection refused)`],
  ['noAnswer', `${ANDROID_ERROR_PREFIX}: isConnected failed: EHOSTUNREACH (No route to host)`],
  ['noAnswer', ANDROID_ERROR_PREFIX],
  ['blockedByVpn', 'Binding socket to network 104 failed: EPERM (Operation not permitted)'],
  ['noAnswer', 'Interface eth0 unreachable'],
  ['noAnswer', null],
  ['refused', 'Connection refused'],
  ['noAnswer', 'Attempt to connect to host timed out'],
])('reports %s for the native error "%s"', async (status, error) => {
  const { result, emitEvent } = startProbe();

  emitEvent('error', { error });

  await expect(result).resolves.toEqual({ status });
});

it('destroys a socket that is still connecting when the signal aborts', () => {
  const { id, abortController } = startProbe();

  abortController.abort();

  expect(destroy).toHaveBeenCalledWith(id);
});

it('destroys a socket that is still connecting at the timeout', () => {
  const { id } = startProbe();

  jest.advanceTimersByTime(TIMEOUT_MS);

  expect(destroy).toHaveBeenCalledWith(id);
});
