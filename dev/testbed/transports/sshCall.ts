import type { Socket } from 'node:net';

import { SshError } from '@controller/sshError';

/** Settles as `startCall` decides, unless `socket` closes or `timeoutMs` passes first. */
export function runSshCall<Result>(
  socket: Socket,
  timeoutMs: number,
  startCall: (resolve: (result: Result) => void, reject: (error: SshError) => void) => void,
): Promise<Result> {
  const closedError = new SshError('connectionClosed', 'the connection closed');
  if (!socket.writable) {
    return Promise.reject(closedError);
  }
  let timer: ReturnType<typeof setTimeout>;
  let rejectAsClosed: () => void;
  return new Promise<Result>((resolve, reject) => {
    const timeoutError = new SshError('timeout', `no reply within timeoutMs ${timeoutMs}`);
    timer = setTimeout(() => reject(timeoutError), timeoutMs);
    rejectAsClosed = () => reject(closedError);
    // Runs before the listener of ssh2, which fails pending requests with a generic error.
    socket.prependListener('close', rejectAsClosed);
    startCall(resolve, reject);
  }).finally(() => {
    clearTimeout(timer);
    socket.off('close', rejectAsClosed);
  });
}
