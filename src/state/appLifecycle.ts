import { atom } from 'jotai';

import type { WiredLink } from '@controller/transports';

import { cancelDeferredExpiryAtom, requestRunExpiryAtom } from './apply';
import { sessionAtom } from './session';
import {
  expireSessionAtom,
  handleConnectionLossAtom,
  startMonitorAtom,
  stopMonitorAtom,
} from './sessionActions';
import { wiredLinkAtom } from './snapshots';

const BACKGROUND_TIMEOUT_MS = 3 * 60_000;

interface BackgroundPeriod {
  deadlineMs: number;
  timer: ReturnType<typeof setTimeout>;
  initialLink: WiredLink;
}

const backgroundPeriodAtom = atom<BackgroundPeriod | null>(null);

const handleBackgroundTimeoutAtom = atom(null, (get, set) => {
  set(get(sessionAtom)?.status === 'applying' ? requestRunExpiryAtom : expireSessionAtom);
});

export const enterBackgroundAtom = atom(null, (get, set) => {
  if (get(backgroundPeriodAtom)) {
    return;
  }
  // On return, an overdue heartbeat could otherwise run before the deadline is checked.
  set(stopMonitorAtom);
  set(backgroundPeriodAtom, {
    deadlineMs: Date.now() + BACKGROUND_TIMEOUT_MS,
    timer: setTimeout(() => set(handleBackgroundTimeoutAtom), BACKGROUND_TIMEOUT_MS),
    initialLink: get(wiredLinkAtom),
  });
});

/** Checks the deadline itself, because the system can suspend the timer. */
export const enterForegroundAtom = atom(null, (get, set) => {
  const backgroundPeriod = get(backgroundPeriodAtom);
  if (!backgroundPeriod) {
    return;
  }
  clearTimeout(backgroundPeriod.timer);
  set(backgroundPeriodAtom, null);
  if (Date.now() >= backgroundPeriod.deadlineMs) {
    set(handleBackgroundTimeoutAtom);
  } else if (get(wiredLinkAtom) !== backgroundPeriod.initialLink) {
    set(handleConnectionLossAtom);
  }
  // A user who returns during an attempt is present again when it ends.
  set(cancelDeferredExpiryAtom);
  set(startMonitorAtom);
});
