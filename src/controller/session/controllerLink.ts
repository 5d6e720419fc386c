import { addAbortListener, raceWithAbort } from '../cancellation';
import { parseIdentifyOutput } from '../protocol/commandOutput';
import { COMMANDS } from '../protocol/commands';
import { isSupportedModel } from '../protocol/supportedModels';
import { CONNECT_TIMEOUT_MS } from '../protocol/timeouts';
import type { Endpoint, SshClient } from '../transports';
import { createControllerConnection } from './controllerConnection';
import { createRequestChannel, type RequestChannel } from './requestChannel';
import { toConnectFailure } from './sshFailures';
import type { ConnectionParameters, ConnectResult, ControllerLink, HostKeyResult } from './types';

const CANCELED = { status: 'canceled' } as const;

async function identifyController(
  channel: RequestChannel,
  { mac, endpoint }: ConnectionParameters,
): Promise<ConnectResult> {
  const identity = await channel.readOutput(COMMANDS.identify, parseIdentifyOutput);
  if (identity.status !== 'ok') {
    return { status: channel.isOpen() ? 'protocolError' : 'noAnswer' };
  }
  if (identity.value.mac !== mac) {
    return { status: 'otherDevice' };
  }
  if (!isSupportedModel(identity.value.model)) {
    return { status: 'unsupportedModel' };
  }
  return {
    status: 'connected',
    connection: createControllerConnection(channel, identity.value, endpoint),
  };
}

export function createControllerLink(sshClient: SshClient): ControllerLink {
  async function readHostKey(endpoint: Endpoint, signal: AbortSignal): Promise<HostKeyResult> {
    if (signal.aborted) {
      return CANCELED;
    }
    try {
      const hostKey = await raceWithAbort(
        sshClient.readHostKey(endpoint, CONNECT_TIMEOUT_MS),
        signal,
      );
      return hostKey ? { status: 'ok', hostKey } : CANCELED;
    } catch (error) {
      return { status: toConnectFailure(error) };
    }
  }

  /** Resolves with null as soon as `signal` aborts, and closes a channel that opens later. */
  async function openChannel(
    { endpoint, hostKey, username, password }: ConnectionParameters,
    signal: AbortSignal,
  ): Promise<RequestChannel | null> {
    if (signal.aborted) {
      return null;
    }
    const pendingConnection = sshClient.openConnection({
      endpoint,
      expectedHostKey: hostKey,
      username,
      password,
      timeoutMs: CONNECT_TIMEOUT_MS,
    });
    const sshConnection = await raceWithAbort(pendingConnection, signal);
    if (!sshConnection) {
      pendingConnection.then((lateConnection) => lateConnection.close()).catch(() => undefined);
      return null;
    }
    return createRequestChannel(sshConnection);
  }

  async function openConnection(
    parameters: ConnectionParameters,
    signal: AbortSignal,
  ): Promise<ConnectResult> {
    let channel: RequestChannel | null;
    try {
      channel = await openChannel(parameters, signal);
    } catch (error) {
      return { status: toConnectFailure(error) };
    }
    if (!channel) {
      return CANCELED;
    }
    const abortSubscription = addAbortListener(signal, channel.close);
    const result = await identifyController(channel, parameters);
    abortSubscription.remove();
    if (result.status !== 'connected') {
      channel.close();
    }
    return signal.aborted ? CANCELED : result;
  }

  return { readHostKey, openConnection };
}
