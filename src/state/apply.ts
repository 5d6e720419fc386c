import { atom } from 'jotai';

import { createApplyRun } from '@controller/apply/applyRun';
import type { ApplyOutcome, ApplyRequest, ApplyRun, ApplySnapshot } from '@controller/apply/types';

import {
  configDraftAtom,
  discardDraftAtom,
  draftProfileAtom,
  updateDraftAtom,
} from './configDraft';
import { servicesAtom } from './services';
import { sessionAtom, toSessionBase, unresolvedRecordAtom } from './session';
import {
  expireSessionAtom,
  setConnectedSessionAtom,
  setLostSessionAtom,
  stopMonitorAtom,
} from './sessionActions';
import { toRunOutcome } from './toRunOutcome';

const applyRunAtom = atom<ApplyRun | null>(null);

/** The progress and outcome of the latest run. It stays while the result screen slides away. */
export const applySnapshotAtom = atom<ApplySnapshot | null>(null);

/** The history record of the latest run. Null until its first write. */
export const applyRecordIdAtom = atom<string | null>(null);

export const isAttemptRunningAtom = atom(
  (get) => get(applyRunAtom) !== null && get(applySnapshotAtom)?.outcome === null,
);

/** Set by the background timeout, which never aborts an attempt. */
const isExpiryDeferredAtom = atom(false);

/** True from the background timeout until the next attempt. */
const isRunExpiredAtom = atom(false);

const expireRunAtom = atom(null, (get, set) => {
  get(applyRunAtom)?.getSession().connection?.close();
  set(isRunExpiredAtom, true);
});

const reportOutcomeAtom = atom(null, (get, _set, outcome: ApplyOutcome) => {
  const { diagnostics } = get(servicesAtom);
  if (outcome.status === 'verified') {
    diagnostics.reportEvent('applyVerified');
  } else if (outcome.status === 'notVerified') {
    diagnostics.reportEvent('applyNotVerified', outcome.reason);
  } else if (outcome.status === 'failed') {
    diagnostics.reportEvent('applyFailed', outcome.code);
  }
});

/** True when the outcome could not be stored. The record then still says "not verified". */
export const hasRecordUpdateFailedAtom = atom(false);

const recordOutcomeAtom = atom(null, async (get, set, run: ApplyRun, outcome: ApplyOutcome) => {
  const { history, trustedHosts } = get(servicesAtom);
  const recordId = get(applyRecordIdAtom);
  if (recordId === null || outcome.status === 'returnedToReview') {
    return;
  }
  const { mac, endpoint, username, activeConfig } = run.getSession();
  const name = activeConfig.network.hostname;
  const [recordUpdate] = await Promise.allSettled([
    history.recordRunOutcome(recordId, toRunOutcome(outcome)),
    trustedHosts.recordLogin({ mac, name, ip: endpoint.host, username }),
  ]);
  set(hasRecordUpdateFailedAtom, recordUpdate.status === 'rejected');
});

const finishAttemptAtom = atom(null, async (get, set, run: ApplyRun, outcome: ApplyOutcome) => {
  if (get(applyRunAtom) !== run) {
    return;
  }
  if (outcome.status === 'verified') {
    set(discardDraftAtom);
    if (outcome.sshState === 'stillOn' || outcome.sshState === 'unconfirmed') {
      set(updateDraftAtom, { 'security.sshEnabled': false });
    }
  }
  if (get(isExpiryDeferredAtom)) {
    set(expireRunAtom);
  }
  set(reportOutcomeAtom, outcome);
  await set(recordOutcomeAtom, run, outcome);
});

/** Does nothing unless the session is connected, so a second tap starts no second run. */
export const startApplyAtom = atom(
  null,
  async (get, set, confirmedWarnings: ApplyRequest['confirmedWarnings']) => {
    const session = get(sessionAtom);
    if (session?.status !== 'connected' || !session.activeConfig) {
      return;
    }
    const services = get(servicesAtom);
    const { identity, endpoint, credentials, connection, activeConfig } = session;
    const profile = get(draftProfileAtom);
    const run = createApplyRun(services, {
      session: { ...credentials, endpoint, mac: identity.mac, connection, activeConfig },
      draft: get(configDraftAtom),
      confirmedWarnings,
      hasUnverifiedRun: get(unresolvedRecordAtom) !== null,
      async onBeforeWrite(plannedWrite) {
        const recordId = get(applyRecordIdAtom);
        if (recordId === null) {
          const runStart = { ...plannedWrite, identity, endpoint, profile };
          set(applyRecordIdAtom, await services.history.recordRunStart(runStart));
        } else {
          await services.history.recordRetry(recordId, plannedWrite);
        }
      },
    });
    set(stopMonitorAtom);
    set(sessionAtom, { ...toSessionBase(session), status: 'applying' });
    set(applyRunAtom, run);
    set(applyRecordIdAtom, null);
    set(isRunExpiredAtom, false);
    set(hasRecordUpdateFailedAtom, false);
    set(applySnapshotAtom, run.getSnapshot());
    run.addSnapshotListener(() => set(applySnapshotAtom, run.getSnapshot()));
    await set(finishAttemptAtom, run, await run.start());
  },
);

/** "Retry" after a failure, and "Check again" after an outcome that is not verified. */
export const retryApplyAtom = atom(null, async (get, set) => {
  const run = get(applyRunAtom);
  if (run && !get(isAttemptRunningAtom)) {
    set(isRunExpiredAtom, false);
    await set(finishAttemptAtom, run, await run.retry());
  }
});

export const stopReconnectAtom = atom(null, (get) => get(applyRunAtom)?.stopWaiting());

const getUnverifiedPasswordAtom = atom(null, (get) => {
  const outcome = get(applySnapshotAtom)?.outcome;
  const isUnverified = outcome && 'passwordState' in outcome && outcome.passwordState === 'either';
  return isUnverified ? get(configDraftAtom)['security.newPassword'] : undefined;
});

/** Ends the run and returns its session: `connected`, `lost` without a connection, or `expired`. */
export const leaveApplyAtom = atom(null, (get, set) => {
  const run = get(applyRunAtom);
  const identity = get(sessionAtom)?.identity;
  if (!run || !identity) {
    return;
  }
  const { connection, endpoint, activeConfig, hostKey, username, password } = run.releaseSession();
  const session = {
    identity,
    endpoint,
    activeConfig,
    credentials: { hostKey, username, password },
  };
  set(applyRunAtom, null);
  if (connection) {
    set(setConnectedSessionAtom, { ...session, connection });
  } else {
    set(setLostSessionAtom, { ...session, unverifiedPassword: set(getUnverifiedPasswordAtom) });
  }
  if (get(isRunExpiredAtom)) {
    set(expireSessionAtom);
  }
});

/** The password with which the run last logged in. Null without a run. */
export const getRunPasswordAtom = atom(
  null,
  (get) => get(applyRunAtom)?.getSession().password ?? null,
);

/**
 * Expires the run, at once or when the attempt ends. The run keeps its credentials:
 * "Check again" must work after the user has been in the system settings to change the address.
 */
export const requestRunExpiryAtom = atom(null, (get, set) => {
  if (get(isAttemptRunningAtom)) {
    set(isExpiryDeferredAtom, true);
  } else {
    set(expireRunAtom);
  }
});

export const cancelDeferredExpiryAtom = atom(null, (_get, set) => set(isExpiryDeferredAtom, false));
