import { SshError } from '@controller/sshError';
import {
  MAX_COMMAND_OUTPUT_BYTES,
  type CommandResult,
  type Endpoint,
  type SshConnection,
} from '@controller/transports';

import { classifyCommand, type Fault, type SshCallKind } from '../faults';
import { CONFIG_DIRECTORY, createFailure } from '../firmware/doorctl';
import { revertFieldInConfigFile } from '../ignoredField';
import { OWNER_ONLY_MODE, type SimulatedController } from '../simulatedController';
import { awaitReply, beginCall, deliverCall } from './sshCall';
import { addListener, type TransportContext } from './transportContext';

function runCommand(
  controller: SimulatedController,
  command: string,
  fault: Fault | undefined,
): CommandResult | SshError {
  if (fault?.kind === 'error') {
    return createFailure('the configuration store is busy');
  }
  if (fault?.kind === 'ignoredField') {
    revertFieldInConfigFile(controller, fault.field);
  }
  const result = controller.executeCommand(command);
  const byteCount = new TextEncoder().encode(result.stdout + result.stderr).length;
  return byteCount > MAX_COMMAND_OUTPUT_BYTES
    ? new SshError('outputTooLarge', `the command printed ${byteCount} bytes`)
    : result;
}

function storeUpload(
  controller: SimulatedController,
  { remotePath, content }: { remotePath: string; content: string },
  fault: Fault | undefined,
): SshError | undefined {
  if (!remotePath.startsWith(`${CONFIG_DIRECTORY}/`)) {
    return new SshError('uploadFailed', `permission denied for remotePath ${remotePath}`);
  }
  const file = { content: '', mode: OWNER_ONLY_MODE };
  controller.files.set(remotePath, file);
  if (fault?.kind === 'error') {
    return new SshError('uploadFailed', 'no space left on device');
  }
  file.content = fault?.kind === 'partialUpload' ? content.slice(0, content.length / 2) : content;
  return undefined;
}

export function createSimulatedConnection(
  context: TransportContext,
  controller: SimulatedController,
  endpoint: Endpoint,
): SshConnection {
  const { network, traffic, openCounts } = context;
  const openedLink = network.link;
  const openedGeneration = controller.networkGeneration;
  const closeListeners = new Set<() => void>();
  let state: 'open' | 'silent' | 'closed' = 'open';

  function isPeerAnswering(): boolean {
    return (
      state === 'open' &&
      network.link === openedLink &&
      controller.networkGeneration === openedGeneration
    );
  }

  function closeConnection(): void {
    if (state !== 'closed') {
      state = 'closed';
      openCounts.sshConnectionCount -= 1;
      closeListeners.forEach((listener) => listener());
    }
  }

  function sendCall<Result>(
    kind: SshCallKind,
    timeoutMs: number,
    runEffect: (fault: Fault | undefined) => Result | SshError,
  ): Promise<Result> {
    const closedError = new SshError('connectionClosed', `the connection closed during ${kind}`);
    if (state === 'closed') {
      return Promise.reject(closedError);
    }
    const fault = beginCall(context, kind, endpoint);
    let rejectAsClosed: () => void;
    const pendingReply = new Promise<Result>((resolve, reject) => {
      rejectAsClosed = () => reject(closedError);
      closeListeners.add(rejectAsClosed);
      network.scheduleCallback(0.5, () => {
        if (!isPeerAnswering()) {
          return;
        }
        const outcome = deliverCall(context, controller, fault, () => runEffect(fault));
        if (outcome.status === 'dropped') {
          closeConnection();
        } else if (outcome.status === 'replied' && isPeerAnswering()) {
          const { reply } = outcome;
          network.scheduleCallback(0.5, () =>
            reply instanceof SshError ? reject(reply) : resolve(reply),
          );
        } else {
          state = 'silent';
        }
      });
    });
    return awaitReply(pendingReply, timeoutMs).finally(() => closeListeners.delete(rejectAsClosed));
  }

  openCounts.sshConnectionCount += 1;
  return {
    executeCommand(command, timeoutMs) {
      traffic.commands.push(command);
      const kind = classifyCommand(command);
      return sendCall(kind, timeoutMs, (fault) => runCommand(controller, command, fault));
    },
    uploadFile(remotePath, content, timeoutMs) {
      const upload = { remotePath, content };
      traffic.uploads.push(upload);
      return sendCall('upload', timeoutMs, (fault) => storeUpload(controller, upload, fault));
    },
    addCloseListener: (listener) => addListener(closeListeners, listener),
    close: () => Promise.resolve(closeConnection()),
  };
}
