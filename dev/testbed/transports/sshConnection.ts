import type { Socket } from 'node:net';
import { promisify } from 'node:util';
import type { Client, ClientChannel } from 'ssh2';

import { SshError } from '@controller/sshError';
import {
  MAX_COMMAND_OUTPUT_BYTES,
  type CommandResult,
  type SshConnection,
} from '@controller/transports';

import { runSshCall } from './sshCall';

function collectResult(
  channel: ClientChannel,
  resolve: (result: CommandResult) => void,
  reject: (error: SshError) => void,
): void {
  const stdoutChunks: Buffer[] = [];
  const stderrChunks: Buffer[] = [];
  let byteCount = 0;

  function appendChunk(chunks: Buffer[], chunk: Buffer): void {
    byteCount += chunk.length;
    if (byteCount <= MAX_COMMAND_OUTPUT_BYTES) {
      chunks.push(chunk);
      return;
    }
    reject(new SshError('outputTooLarge', `the output exceeds ${MAX_COMMAND_OUTPUT_BYTES} bytes`));
    channel.close();
  }

  channel.on('data', (chunk: Buffer) => appendChunk(stdoutChunks, chunk));
  channel.stderr.on('data', (chunk: Buffer) => appendChunk(stderrChunks, chunk));
  channel.on('close', (exitCode: unknown) => {
    if (typeof exitCode !== 'number') {
      reject(new SshError('connectionClosed', 'the command ended without an exit status'));
      return;
    }
    const stdout = Buffer.concat(stdoutChunks).toString();
    resolve({ stdout, stderr: Buffer.concat(stderrChunks).toString(), exitCode });
  });
}

async function writeRemoteFile(client: Client, remotePath: string, content: Buffer): Promise<void> {
  const sftp = await promisify(client.sftp.bind(client))();
  try {
    const writeFile = promisify<string, Buffer, void>(sftp.writeFile.bind(sftp));
    await writeFile(remotePath, Buffer.alloc(0));
    await promisify(sftp.chmod.bind(sftp))(remotePath, 0o600);
    await writeFile(remotePath, content);
  } finally {
    sftp.end();
  }
}

export function createNodeSshConnection(client: Client, socket: Socket): SshConnection {
  return {
    executeCommand: (command, timeoutMs) =>
      runSshCall(socket, timeoutMs, (resolve, reject) => {
        client.exec(command, (error, channel) =>
          error
            ? reject(new SshError('protocolError', error.message))
            : collectResult(channel, resolve, reject),
        );
      }),
    uploadFile: (remotePath, content, timeoutMs) =>
      runSshCall(socket, timeoutMs, (resolve, reject) => {
        writeRemoteFile(client, remotePath, Buffer.from(content)).then(resolve, (error) =>
          reject(new SshError('uploadFailed', String(error))),
        );
      }),
    addCloseListener(listener) {
      const notifyListener = (): void => listener();
      socket.once('close', notifyListener);
      return { remove: () => socket.off('close', notifyListener) };
    },
    close() {
      client.end();
      socket.destroy();
      return Promise.resolve();
    },
  };
}
