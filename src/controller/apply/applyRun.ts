import { isRetryable, runAttempt } from './attempts';
import { planRun } from './planRun';
import { createRunContext } from './runContext';
import type {
  ApplyDependencies,
  ApplyOutcome,
  ApplyRequest,
  ApplyRun,
  ApplySession,
} from './types';
import { parseConfigDraft } from '../config/parseConfigDraft';

export function createApplyRun(dependencies: ApplyDependencies, request: ApplyRequest): ApplyRun {
  const abortController = new AbortController();
  const context = createRunContext(dependencies, request, abortController.signal);
  const { discovery, progress, signal, state } = context;
  let latestAttempt: Promise<ApplyOutcome> | null = null;
  let isAttemptRunning = false;

  const { link } = discovery.getSnapshot();
  const { targetConfig } = parseConfigDraft(state.session.activeConfig, request.draft, link);
  progress.setStepNames(planRun(state, targetConfig).stepNames);

  function startAttempt(previousOutcome: ApplyOutcome | null): Promise<ApplyOutcome> {
    isAttemptRunning = true;
    // Deferred, so that a snapshot listener that calls `start` finds `latestAttempt` set.
    latestAttempt = Promise.resolve().then(async () => {
      const outcome = await runAttempt(context, previousOutcome);
      isAttemptRunning = false;
      progress.setOutcome(outcome);
      return outcome;
    });
    progress.setOutcome(null);
    return latestAttempt;
  }

  function start(): Promise<ApplyOutcome> {
    return latestAttempt ?? startAttempt(null);
  }

  function getSession(): ApplySession {
    const { connection } = state.session;
    return { ...state.session, connection: connection?.isOpen() ? connection : null };
  }

  function dispose(): void {
    abortController.abort();
    state.session.connection?.close();
  }

  return {
    getSnapshot: progress.getSnapshot,
    addSnapshotListener: progress.addSnapshotListener,
    start,
    getSession,
    dispose,

    retry() {
      const { outcome } = progress.getSnapshot();
      return outcome && isRetryable(outcome) && !signal.aborted ? startAttempt(outcome) : start();
    },

    stopWaiting() {
      if (progress.getSnapshot().reconnect) {
        state.stopReconnect?.();
      }
    },

    releaseSession() {
      if (isAttemptRunning) {
        dispose();
      }
      const session = getSession();
      state.session = { ...session, connection: null };
      dispose();
      return session;
    },
  };
}
