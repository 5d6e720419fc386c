import type { RequestChannel } from './requestChannel';
import type { ControllerConnection, ControllerIdentity, RequestResult, WriteResult } from './types';
import { serializeConfig } from '../config/schema';
import {
  parseClockOutput,
  parseConfigOutput,
  parseRejectionReason,
} from '../protocol/commandOutput';
import { COMMANDS, formatSetClockCommand, TEMPORARY_CONFIG_PATH } from '../protocol/commands';
import { APPLY_TIMEOUT_MS, COMMAND_TIMEOUT_MS } from '../protocol/timeouts';
import type { Endpoint } from '../transports';

export function createControllerConnection(
  channel: RequestChannel,
  identity: ControllerIdentity,
  endpoint: Endpoint,
): ControllerConnection {
  function removeTemporaryFile(): Promise<RequestResult> {
    return channel.runCommand(COMMANDS.removeTemporaryFile);
  }

  async function uploadAndMove(content: string): Promise<WriteResult> {
    const upload = await channel.sendRequest((sshConnection) =>
      sshConnection.uploadFile(TEMPORARY_CONFIG_PATH, content, COMMAND_TIMEOUT_MS),
    );
    if (upload.status !== 'ok') {
      return { status: upload.status, mayBeStored: false };
    }
    const move = await channel.runCommand(COMMANDS.moveTemporaryFile);
    if (move.status !== 'ok') {
      // Only an exit code proves that the move did not happen.
      return { status: move.status, mayBeStored: move.status !== 'commandFailed' };
    }
    return { status: 'ok' };
  }

  return {
    identity,
    endpoint,
    isOpen: channel.isOpen,
    addCloseListener: channel.addCloseListener,
    close: channel.close,
    removeTemporaryFile,
    readConfig: () => channel.readOutput(COMMANDS.readConfig, parseConfigOutput),
    readClock: () => channel.readOutput(COMMANDS.readClock, parseClockOutput),
    setClock: (epochMs) => channel.runCommand(formatSetClockCommand(epochMs)),

    async writeConfig(config) {
      const write = await uploadAndMove(serializeConfig(config));
      if (write.status !== 'ok') {
        await removeTemporaryFile();
      }
      return write;
    },

    async activateConfig() {
      const reply = await channel.sendRequest((sshConnection) =>
        sshConnection.executeCommand(COMMANDS.apply, APPLY_TIMEOUT_MS),
      );
      if (reply.status !== 'ok') {
        return { status: 'unknown' };
      }
      return reply.value.exitCode === 0
        ? { status: 'accepted' }
        : { status: 'rejected', reason: parseRejectionReason(reply.value.stderr) };
    },
  };
}
