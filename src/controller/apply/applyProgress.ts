import type {
  ApplyOutcome,
  ApplySnapshot,
  ApplyStep,
  ApplyStepName,
  ReconnectProgress,
} from './types';
import { createSnapshotPublisher, type SnapshotSource } from '../snapshotSource';

const STEP_ORDER: readonly ApplyStepName[] = [
  'validate',
  'write',
  'activate',
  'reconnect',
  'verify',
  'disableSsh',
];

export interface ApplyProgress extends SnapshotSource<ApplySnapshot> {
  /** A step that is listed already keeps its status. */
  setStepNames: (names: readonly ApplyStepName[]) => void;
  /** Adds the step if it is not listed. A step that starts or fails resets the steps after it. */
  setStepStatus: (name: ApplyStepName, status: Exclude<ApplyStep['status'], 'pending'>) => void;
  setReconnect: (reconnect: ReconnectProgress | null) => void;
  setOutcome: (outcome: ApplyOutcome | null) => void;
}

function createPendingStep(name: ApplyStepName): ApplyStep {
  return { name, status: 'pending', startedAtMs: null, endedAtMs: null };
}

function updateStep({ name, startedAtMs }: ApplyStep, status: ApplyStep['status']): ApplyStep {
  const nowMs = Date.now();
  return status === 'running'
    ? { name, status, startedAtMs: nowMs, endedAtMs: null }
    : { name, status, startedAtMs: startedAtMs ?? nowMs, endedAtMs: nowMs };
}

/** The snapshot stops changing when `signal` aborts. */
export function createApplyProgress(signal: AbortSignal): ApplyProgress {
  const { source, publishSnapshot } = createSnapshotPublisher<ApplySnapshot>({
    steps: [],
    reconnect: null,
    outcome: null,
  });

  function updateSnapshot(update: Partial<ApplySnapshot>): void {
    if (!signal.aborted) {
      publishSnapshot({ ...source.getSnapshot(), ...update });
    }
  }

  function listSteps(names: readonly ApplyStepName[]): ApplyStep[] {
    const { steps } = source.getSnapshot();
    return STEP_ORDER.filter((name) => names.includes(name)).map(
      (name) => steps.find((step) => step.name === name) ?? createPendingStep(name),
    );
  }

  return {
    ...source,
    setStepNames: (names) => updateSnapshot({ steps: listSteps(names) }),
    setOutcome: (outcome) => updateSnapshot({ outcome }),

    setStepStatus(name, status) {
      const steps = listSteps([name, ...source.getSnapshot().steps.map((step) => step.name)]);
      const stepIndex = steps.findIndex((step) => step.name === name);
      const resetsLaterSteps = status === 'running' || status === 'failed';
      updateSnapshot({
        steps: steps.map((step, index) => {
          if (index === stepIndex) {
            return updateStep(step, status);
          }
          return index > stepIndex && resetsLaterSteps ? createPendingStep(step.name) : step;
        }),
      });
    },

    setReconnect(reconnect) {
      if (JSON.stringify(reconnect) !== JSON.stringify(source.getSnapshot().reconnect)) {
        updateSnapshot({ reconnect });
      }
    },
  };
}
