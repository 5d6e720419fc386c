import { connect } from 'node:net';
import { Client } from 'ssh2';

import { SshError, type SshErrorCode } from '@controller/sshError';
import type { HostKey, SshClient } from '@controller/transports';

import { runSshCall } from './sshCall';
import { createNodeSshConnection } from './sshConnection';

/** ssh2 tells most of its errors apart only by their text. */
const ERROR_CODE_PATTERNS: [RegExp, SshErrorCode][] = [
  [/ECONNREFUSED/, 'refused'],
  [/ENETUNREACH|EHOSTUNREACH|ENETDOWN|EADDRNOTAVAIL/, 'unreachable'],
  [/ECONNRESET|EPIPE|Connection lost/, 'connectionClosed'],
  [/no matching/, 'noCommonAlgorithm'],
  [/Host denied/, 'hostKeyMismatch'],
  [/authentication methods failed/, 'authenticationFailed'],
];

function toSshError({ message }: Error): SshError {
  const match = ERROR_CODE_PATTERNS.find(([pattern]) => pattern.test(message));
  return new SshError(match?.[1] ?? 'protocolError', message);
}

function parseHostKey(blob: Buffer): HostKey {
  const type = blob.toString('ascii', 4, 4 + blob.readUInt32BE());
  return { type, base64: blob.toString('base64') };
}

export const nodeSshClient: SshClient = {
  readHostKey(endpoint, timeoutMs) {
    const socket = connect({ ...endpoint, noDelay: true });
    return runSshCall<HostKey>(socket, timeoutMs, (resolve, reject) => {
      // Denying the key ends the handshake before the username, which ssh2 requires, is sent.
      function denyHostKey(blob: Buffer): boolean {
        resolve(parseHostKey(blob));
        return false;
      }
      new Client()
        .on('error', (error) => reject(toSshError(error)))
        .connect({ sock: socket, readyTimeout: 0, username: '', hostVerifier: denyHostKey });
    }).finally(() => socket.destroy());
  },

  async openConnection({ endpoint, expectedHostKey, username, password, timeoutMs }) {
    const socket = connect({ ...endpoint, noDelay: true });
    const client = new Client();
    try {
      await runSshCall<void>(socket, timeoutMs, (resolve, reject) => {
        client.on('ready', resolve).on('error', (error) => reject(toSshError(error)));
        client.connect({
          sock: socket,
          readyTimeout: 0,
          username,
          password,
          authHandler: ['password'],
          hostVerifier: (blob: Buffer) => blob.toString('base64') === expectedHostKey.base64,
        });
      });
    } catch (error) {
      socket.destroy();
      throw error;
    }
    return createNodeSshConnection(client, socket);
  },
};
