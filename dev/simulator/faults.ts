import type { ConfigField } from '@controller/config/types';

export const FAULT_KINDS = [
  /** A command exits with 1, an upload leaves an empty file, a handshake gets `protocolError`. */
  'error',
  /** The connection goes silent and the call has no effect. */
  'silence',
  'silenceAfterEffect',
  'dropBeforeEffect',
  'dropAfterEffect',
  /** Half of the file arrives, then the connection drops. Waits for an upload. */
  'partialUpload',
  /** The controller reboots in place of the call. */
  'reboot',
  /** Until the faults are cleared, an impostor takes new connections wherever the controller is. */
  'otherHostKey',
  /** `apply` exits with 0 and keeps the old value of one changed field. Waits for an `apply`. */
  'ignoredField',
] as const;

export type FaultKind = (typeof FAULT_KINDS)[number];

const CALL_KIND_BY_COMMAND_PREFIX = [
  ['doorctl identify', 'identify'],
  ['doorctl read-config', 'readConfig'],
  ['doorctl read-clock', 'readClock'],
  ['doorctl set-clock', 'setClock'],
  ['doorctl apply', 'apply'],
  ['mv ', 'move'],
  ['rm ', 'remove'],
] as const;

export type SshCallKind =
  | 'readHostKey'
  | 'openConnection'
  | 'upload'
  | (typeof CALL_KIND_BY_COMMAND_PREFIX)[number][1]
  | 'otherCommand';

export interface Fault {
  kind: FaultKind;
  /** Only calls of this kind count. By default every SSH call does. */
  callKind?: SshCallKind;
  /** How many counted calls pass first. The default, 0, is the next one. */
  callIndex?: number;
  /** Repeats on every later counted call until the faults are cleared. */
  isPersistent?: boolean;
  /** For `ignoredField`. By default, one of the changed fields. */
  field?: ConfigField;
}

const REQUIRED_CALL_KINDS: Partial<Record<FaultKind, SshCallKind>> = {
  partialUpload: 'upload',
  ignoredField: 'apply',
};

export function classifyCommand(command: string): SshCallKind {
  const match = CALL_KIND_BY_COMMAND_PREFIX.find(([prefix]) => command.startsWith(prefix));
  return match?.[1] ?? 'otherCommand';
}

export class FaultQueue {
  private entries: { fault: Fault; countedCallCount: number }[] = [];

  get pendingFaults(): Fault[] {
    return this.entries.map(({ fault }) => fault);
  }

  addFault(fault: Fault): void {
    this.entries.push({ fault, countedCallCount: 0 });
  }

  clearFaults(): void {
    this.entries = [];
  }

  /** Counts one call of `callKind` and returns the fault that is due on it, if any. */
  takeFault(callKind: SshCallKind): Fault | undefined {
    const counting = this.entries.filter(({ fault }) => (fault.callKind ?? callKind) === callKind);
    counting.forEach((entry) => {
      entry.countedCallCount += 1;
    });
    const dueEntry = counting.find(
      ({ fault, countedCallCount }) =>
        countedCallCount > (fault.callIndex ?? 0) &&
        (REQUIRED_CALL_KINDS[fault.kind] ?? callKind) === callKind,
    );
    if (!dueEntry?.fault.isPersistent) {
      this.entries = this.entries.filter((entry) => entry !== dueEntry);
    }
    return dueEntry?.fault;
  }
}
