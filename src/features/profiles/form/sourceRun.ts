import { atom } from 'jotai';

import { overrideSecurity } from '@controller/config/configChange';
import type { ControllerConfig } from '@controller/config/types';
import { applyRecordIdAtom, applySnapshotAtom, getRunPasswordAtom } from '@state/apply';
import { sessionAtom } from '@state/session';
import { historyAtom } from '@state/snapshots';

/** The verified run from which a profile is made. */
export interface SourceRun {
  recordId: string | null;
  /** The config that was read back, with the password that the run set as `newPassword`. */
  config: ControllerConfig;
}

export const runRecordAtom = atom((get) => {
  const recordId = get(applyRecordIdAtom);
  return get(historyAtom).find(({ id }) => id === recordId);
});

/** Null unless the result screen of a verified run is open. */
export const getSourceRunAtom = atom(null, (get, set): SourceRun | null => {
  const outcome = get(applySnapshotAtom)?.outcome;
  if (get(sessionAtom)?.status !== 'applying' || outcome?.status !== 'verified') {
    return null;
  }
  const record = get(runRecordAtom);
  const { activeConfig } = outcome;
  const newPassword = record?.hasNewPassword ? set(getRunPasswordAtom) : null;
  return {
    recordId: record?.id ?? null,
    config: overrideSecurity(activeConfig, { newPassword }),
  };
});
