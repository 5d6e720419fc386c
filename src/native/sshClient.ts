import { SSH_ERROR_CODES, SshError } from '@controller/sshError';
import {
  MAX_COMMAND_OUTPUT_BYTES,
  type Endpoint,
  type SshClient,
  type SshConnection,
} from '@controller/transports';

import { getSocketBinding } from './socketBinding';
import { sshClientModule, type SshTarget } from '../../modules/ssh-client/SshClientModule';

let nextConnectionId = 1;

function throwSshError(error: Error & { code?: string }): never {
  const code = SSH_ERROR_CODES.find((knownCode) => knownCode === error.code);
  // Expo's own errors can quote an argument, and an argument can be a password.
  throw code
    ? new SshError(code, error.message)
    : new SshError('protocolError', `The SshClient module rejected with code ${error.code}`);
}

function createTarget({ host, port }: Endpoint): SshTarget {
  const binding = getSocketBinding();
  if (!binding) {
    throw new SshError('unreachable', 'The phone has no wired link');
  }
  return { host, port, interfaceName: binding.interfaceName ?? null };
}

function createConnection(connectionId: number, closeEvent: Promise<void>): SshConnection {
  return {
    executeCommand: (command, timeoutMs) =>
      sshClientModule
        .executeCommand(connectionId, command, MAX_COMMAND_OUTPUT_BYTES, Math.ceil(timeoutMs))
        .catch(throwSshError),

    uploadFile: (remotePath, content, timeoutMs) =>
      sshClientModule
        .uploadFile(connectionId, remotePath, content, Math.ceil(timeoutMs))
        .catch(throwSshError),

    addCloseListener(listener) {
      let isSubscribed = true;
      void closeEvent.then(() => {
        if (isSubscribed) {
          listener();
        }
      });
      return {
        remove() {
          isSubscribed = false;
        },
      };
    },

    close: () => sshClientModule.closeConnection(connectionId),
  };
}

export const sshClient: SshClient = {
  async readHostKey(endpoint, timeoutMs) {
    return sshClientModule
      .readHostKey(createTarget(endpoint), Math.ceil(timeoutMs))
      .catch(throwSshError);
  },

  async openConnection({ endpoint, expectedHostKey, username, password, timeoutMs }) {
    const target = createTarget(endpoint);
    const login = { expectedHostKeyBase64: expectedHostKey.base64, username, password };
    const connectionId = nextConnectionId++;

    // Subscribe first: the event can arrive before the login resolves.
    let resolveCloseEvent: () => void;
    const closeEvent = new Promise<void>((resolve) => {
      resolveCloseEvent = resolve;
    });
    const subscription = sshClientModule.addListener('onConnectionClose', (event) => {
      if (event.connectionId === connectionId) {
        subscription.remove();
        resolveCloseEvent();
      }
    });

    await sshClientModule
      .openConnection(connectionId, target, login, Math.ceil(timeoutMs))
      .catch((error: Error) => {
        subscription.remove();
        throwSshError(error);
      });
    return createConnection(connectionId, closeEvent);
  },
};
