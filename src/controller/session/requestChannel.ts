import { COMMAND_TIMEOUT_MS } from '../protocol/timeouts';
import type { SshConnection, Subscription } from '../transports';
import { toRequestFailure } from './sshFailures';
import type { RequestResult } from './types';

/** An SSH connection whose failures are data. It drops error messages, which could quote a file. */
export interface RequestChannel {
  sendRequest: <Value>(
    callTransport: (sshConnection: SshConnection) => Promise<Value>,
  ) => Promise<RequestResult<Value>>;
  runCommand: (command: string) => Promise<RequestResult>;
  /** `parseOutput` returns null for a stdout that it cannot parse. */
  readOutput: <Value>(
    command: string,
    parseOutput: (stdout: string) => Value | null,
  ) => Promise<RequestResult<Value>>;
  isOpen: () => boolean;
  addCloseListener: (listener: () => void) => Subscription;
  close: () => void;
}

export function createRequestChannel(sshConnection: SshConnection): RequestChannel {
  let isOpen = true;
  sshConnection.addCloseListener(() => {
    isOpen = false;
  });

  function close(): void {
    isOpen = false;
    void sshConnection.close();
  }

  const sendRequest: RequestChannel['sendRequest'] = async (callTransport) => {
    if (!isOpen) {
      return { status: 'connectionClosed' };
    }
    try {
      return { status: 'ok', value: await callTransport(sshConnection) };
    } catch (error) {
      const status = toRequestFailure(error);
      // A silent peer sends no FIN, and a request that timed out could still run after a later one.
      if (status === 'timeout' || status === 'connectionClosed') {
        close();
      }
      return { status };
    }
  };

  async function readStdout(command: string): Promise<RequestResult<string>> {
    const reply = await sendRequest(() =>
      sshConnection.executeCommand(command, COMMAND_TIMEOUT_MS),
    );
    if (reply.status !== 'ok') {
      return reply;
    }
    const { exitCode, stdout } = reply.value;
    return exitCode === 0 ? { status: 'ok', value: stdout } : { status: 'commandFailed' };
  }

  return {
    sendRequest,
    close,
    isOpen: () => isOpen,
    addCloseListener: (listener) => sshConnection.addCloseListener(listener),

    async runCommand(command) {
      const stdout = await readStdout(command);
      return stdout.status === 'ok' ? { status: 'ok', value: null } : stdout;
    },

    async readOutput(command, parseOutput) {
      const stdout = await readStdout(command);
      if (stdout.status !== 'ok') {
        return stdout;
      }
      const value = parseOutput(stdout.value);
      return value === null ? { status: 'protocolError' } : { status: 'ok', value };
    },
  };
}
