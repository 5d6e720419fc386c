import { EventEmitter } from 'node:events';

import { createTcpProbe } from './tcpProbe';

const ENDPOINT = { host: '10.20.4.50', port: 22 };
const TIMEOUT_MS = 800;

function startProbe(signal = new AbortController().signal) {
  const socket = Object.assign(new EventEmitter(), { destroy: jest.fn() });
  const connectSocket = jest.fn(() => socket);
  const result = createTcpProbe(connectSocket).probeTcpPort(ENDPOINT, TIMEOUT_MS, signal);
  return { socket, connectSocket, result };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reads a version line that is split inside a character', async () => {
  const { socket, result } = startProbe();
  const bytes = Buffer.from('notice\r\nSSH-2.0-é\r\n');

  socket.emit('data', bytes.subarray(0, -3));
  socket.emit('data', bytes.subarray(-3));

  await expect(result).resolves.toEqual({
    status: 'open',
    receivedText: 'notice\r\nSSH-2.0-é\r\n',
  });
});

it('releases the socket and the timer after the version line', () => {
  const { socket } = startProbe();

  socket.emit('data', Buffer.from('SSH-2.0-OpenSSH_9.2\r\n'));

  expect(socket.destroy).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

it('stops reading at 1 KiB', async () => {
  const { socket, result } = startProbe();

  socket.emit('data', Buffer.alloc(1_000_000, 'x'));

  await expect(result).resolves.toEqual({ status: 'open', receivedText: 'x'.repeat(1024) });
});

it('reports a port that accepts and stays silent as open', async () => {
  const { socket, result } = startProbe();

  socket.emit('connect');
  jest.advanceTimersByTime(TIMEOUT_MS);

  await expect(result).resolves.toEqual({ status: 'open', receivedText: '' });
});

it('reports noAnswer at the timeout', async () => {
  const { result } = startProbe();

  jest.advanceTimersByTime(TIMEOUT_MS);

  await expect(result).resolves.toEqual({ status: 'noAnswer' });
});

it.each([
  ['connect ECONNREFUSED 10.20.4.50:22', 'refused'],
  ['Connection refused', 'refused'],
  ['Binding socket to network failed: EPERM', 'blockedByVpn'],
  ['connect failed: EHOSTUNREACH', 'noAnswer'],
])('classifies the error "%s" as %s', async (message, status) => {
  const { socket, result } = startProbe();

  socket.emit('error', new Error(message));

  await expect(result).resolves.toEqual({ status });
});

it('keeps the text received before a reset', async () => {
  const { socket, result } = startProbe();

  socket.emit('data', Buffer.from('Not allowed at this time\r\n'));
  socket.emit('error', new Error('read ECONNRESET'));

  await expect(result).resolves.toMatchObject({ receivedText: 'Not allowed at this time\r\n' });
});

it('resolves with noAnswer when the signal aborts', async () => {
  const abortController = new AbortController();
  const { socket, result } = startProbe(abortController.signal);

  socket.emit('connect');
  abortController.abort();

  await expect(result).resolves.toEqual({ status: 'noAnswer' });
});

it('opens no socket for an aborted signal', () => {
  const { connectSocket } = startProbe(AbortSignal.abort());

  expect(connectSocket).not.toHaveBeenCalled();
});

it('resolves when the socket cannot be created', async () => {
  const tcpProbe = createTcpProbe(() => {
    throw new Error('EMFILE');
  });

  const result = tcpProbe.probeTcpPort(ENDPOINT, TIMEOUT_MS, new AbortController().signal);

  await expect(result).resolves.toEqual({ status: 'noAnswer' });
});
