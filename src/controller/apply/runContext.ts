import { createApplyProgress, type ApplyProgress } from './applyProgress';
import type { ApplyDependencies, ApplyRequest, ApplySession } from './types';
import type { ConfigChange } from '../config/configChange';

interface ReconnectLimits {
  timeoutMs: number;
  /** Applies while the phone is outside the controller's new subnet. */
  replugTimeoutMs: number;
}

const RECONNECT_LIMITS: ReconnectLimits = { timeoutMs: 120_000, replugTimeoutMs: 600_000 };
const NESTED_RECONNECT_LIMITS: ReconnectLimits = { timeoutMs: 10_000, replugTimeoutMs: 10_000 };

/** What the run knows about the controller. It outlives an attempt, so a retry starts from it. */
export interface RunState {
  session: ApplySession;
  /** A change that may be in the controller's config file, and is neither verified nor undone. */
  storedChange: ConfigChange | null;
  /** Until this epoch time, the last `doorctl apply` may still be taking effect. */
  settleDeadlineMs: number;
  /** True when the file may hold the previous config again, whichever config is active. */
  isWriteBackSent: boolean;
  /** True while the file may hold the config of an earlier run that is not verified. */
  hasUnverifiedRun: boolean;
  isPartlyApplied: boolean;
  /** Set during a reconnect. */
  stopReconnect: (() => void) | null;
}

export interface RunContext extends ApplyDependencies {
  readonly request: ApplyRequest;
  readonly state: RunState;
  readonly progress: ApplyProgress;
  readonly reconnectLimits: ReconnectLimits;
  /** Aborts when the run is disposed. */
  readonly signal: AbortSignal;
}

export function createRunContext(
  { controllerLink, discovery }: ApplyDependencies,
  request: ApplyRequest,
  signal: AbortSignal,
): RunContext {
  return {
    controllerLink,
    discovery,
    request,
    signal,
    progress: createApplyProgress(signal),
    reconnectLimits: RECONNECT_LIMITS,
    state: {
      session: { ...request.session },
      storedChange: null,
      settleDeadlineMs: 0,
      isWriteBackSent: false,
      hasUnverifiedRun: request.hasUnverifiedRun,
      isPartlyApplied: false,
      stopReconnect: null,
    },
  };
}

/** For work inside one step. It shares `state`, shows no progress, and reconnects only briefly. */
export function createNestedContext(context: RunContext): RunContext {
  return {
    ...context,
    progress: createApplyProgress(context.signal),
    reconnectLimits: NESTED_RECONNECT_LIMITS,
  };
}
