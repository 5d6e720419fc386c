import { useAtomValue, useStore } from 'jotai';
import { useEffect, useRef, useState } from 'react';

import type { ControllerClock } from '@features/overview/useControllerClock';
import type { ReadPasswordResult } from '@services/credentials/passwordVault';
import { createProfileDraft } from '@services/profiles/createProfileDraft';
import { createDoorHostname } from '@services/profiles/doorHostname';
import { findDoorAddressError } from '@services/profiles/parseProfileInputs';
import type { SiteProfile } from '@services/profiles/siteProfile';
import { useTranslation } from '@shared/i18n/useTranslation';
import { playHaptic } from '@shared/theme/haptics';
import { mergeProfileDraftAtom } from '@state/configDraft';
import { servicesAtom } from '@state/services';

import { doorInputsAtom } from './doorAtoms';
import { needsClockSync } from './needsClockSync';

export type DoorFailure =
  Exclude<ReadPasswordResult['status'], 'unlocked'> | 'unreadable' | 'clockNotSet';

type DoorOutcome = 'merged' | 'invalid' | 'aborted' | DoorFailure;

type UnlockResult =
  { status: 'unlocked'; password: string | null } | { status: Exclude<DoorFailure, 'clockNotSet'> };

interface DoorSubmissionOptions {
  profile: SiteProfile;
  clock: ControllerClock;
  waitForAddress: () => Promise<string>;
  /** Called when the profile's values have become pending edits. */
  onMerged: () => void;
}

export interface DoorSubmission {
  status: 'editing' | 'submitting' | 'invalid' | DoorFailure;
  submitDoor: (options: { isPasswordSkipped: boolean }) => void;
  clearFailure: () => void;
}

/** Waits for the address, unlocks the password, sets the clock, and merges the profile's draft. */
export function useDoorSubmission({
  profile,
  clock,
  waitForAddress,
  onMerged,
}: DoorSubmissionOptions): DoorSubmission {
  const { t } = useTranslation();
  const store = useStore();
  const { profiles } = useAtomValue(servicesAtom);
  const [status, setStatus] = useState<DoorSubmission['status']>('editing');
  const abortControllerRef = useRef<AbortController | null>(null);
  const { id, name } = profile;

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function unlockPassword(passwordId: string | null): Promise<UnlockResult> {
    if (passwordId === null) {
      return { status: 'unlocked', password: null };
    }
    return profiles
      .readPassword(id, t('profiles.password.unlockPrompt', { name }))
      .catch(() => ({ status: 'unreadable' }));
  }

  async function mergeDraft(passwordId: string | null, signal: AbortSignal): Promise<DoorOutcome> {
    const { doorName, typedAddress } = store.get(doorInputsAtom);
    const hostname = createDoorHostname(profile.hostnamePrefix, doorName).value;
    if (hostname === undefined) {
      return 'invalid';
    }
    const address = typedAddress?.trim() || (await waitForAddress());
    if (signal.aborted) {
      return 'aborted';
    }
    if (findDoorAddressError(profile, address)) {
      return 'invalid';
    }
    const unlock = await unlockPassword(passwordId);
    if (unlock.status !== 'unlocked') {
      return unlock.status;
    }
    const { isClockChecked } = store.get(doorInputsAtom);
    const mustSetClock = !signal.aborted && isClockChecked && needsClockSync(clock);
    if (mustSetClock && !(await clock.setToPhoneTime())) {
      return 'clockNotSet';
    }
    if (signal.aborted) {
      return 'aborted';
    }
    const draft = createProfileDraft(profile, { hostname, address, password: unlock.password });
    store.set(mergeProfileDraftAtom, draft, { id, name, passwordId });
    return 'merged';
  }

  async function runSubmission(passwordId: string | null): Promise<void> {
    if (abortControllerRef.current) {
      return;
    }
    abortControllerRef.current = new AbortController();
    setStatus('submitting');
    const outcome = await mergeDraft(passwordId, abortControllerRef.current.signal);
    if (outcome === 'merged') {
      onMerged();
    } else if (outcome !== 'aborted') {
      abortControllerRef.current = null;
      playHaptic('error');
      setStatus(outcome);
    }
  }

  return {
    status,
    submitDoor: ({ isPasswordSkipped }) =>
      void runSubmission(isPasswordSkipped ? null : (profile.passwordReference?.id ?? null)),
    clearFailure: () => setStatus('editing'),
  };
}
