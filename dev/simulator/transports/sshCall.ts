import { SshError } from '@controller/sshError';
import type { Endpoint } from '@controller/transports';

import type { Fault, SshCallKind } from '../faults';
import type { SimulatedHost } from '../host';
import { SimulatedController } from '../simulatedController';
import type { TransportContext } from './transportContext';

/** Logs the call and returns the fault that is due on it. */
export function beginCall(
  { traffic, faults }: TransportContext,
  kind: SshCallKind,
  endpoint: Endpoint,
): Fault | undefined {
  const fault = faults.takeFault(kind);
  traffic.recordDestination(endpoint);
  traffic.sshCalls.push({ kind, endpoint, injectedFault: fault?.kind });
  return fault;
}

/** Rejects with `timeout` unless `reply` settles within `timeoutMs`. */
export function awaitReply<Result>(reply: Promise<Result>, timeoutMs: number): Promise<Result> {
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<never>((_, reject) => {
    const error = new SshError('timeout', `no reply within timeoutMs ${timeoutMs}`);
    timer = setTimeout(() => reject(error), timeoutMs);
  });
  return Promise.race([reply, timeout]).finally(() => clearTimeout(timer));
}

type CallOutcome<Result> =
  { status: 'replied'; reply: Result | SshError } | { status: 'silent' | 'dropped' };

/** Runs `runEffect` on `host`, under the faults that act alike on every kind of call. */
export function deliverCall<Result>(
  context: TransportContext,
  host: SimulatedHost,
  fault: Fault | undefined,
  runEffect: () => Result | SshError,
): CallOutcome<Result> {
  switch (fault?.kind) {
    case 'silence':
      return { status: 'silent' };
    case 'silenceAfterEffect':
      runEffect();
      return { status: 'silent' };
    case 'dropBeforeEffect':
      return { status: 'dropped' };
    case 'dropAfterEffect':
    case 'partialUpload':
      runEffect();
      return { status: 'dropped' };
    case 'reboot':
      if (host instanceof SimulatedController) {
        host.reboot();
      }
      return { status: 'silent' };
    case 'otherHostKey':
      context.impersonatedHosts.add(host);
      return { status: 'replied', reply: runEffect() };
    default:
      return { status: 'replied', reply: runEffect() };
  }
}
