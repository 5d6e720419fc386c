import { atom } from 'jotai';

import type { AddressRequest } from '@services/profiles/proposeAddress';
import type { SiteProfile } from '@services/profiles/siteProfile';
import { draftProfileAtom } from '@state/configDraft';
import { sessionAtom } from '@state/session';
import { historyAtom, profilesAtom } from '@state/snapshots';

export interface DoorRequest extends AddressRequest {
  profile: SiteProfile;
}

interface DoorInputs {
  doorName: string;
  /** Null takes the proposed address. */
  typedAddress: string | null;
  isClockChecked: boolean;
}

export const INITIAL_DOOR_INPUTS: DoorInputs = {
  doorName: '',
  typedAddress: null,
  isClockChecked: true,
};

/** Outlives the sheet, so that an accidental swipe loses no typed text. */
export const doorInputsAtom = atom(INITIAL_DOOR_INPUTS);

/** The session's controller, as the address and hostname rules need it. Null without its config. */
export const doorControllerAtom = atom((get) => {
  const session = get(sessionAtom);
  if (!session?.activeConfig) {
    return null;
  }
  const { identity, activeConfig } = session;
  return {
    mac: identity.mac,
    activeNetwork: activeConfig.network,
    activeServerHost: activeConfig.server.host,
    records: get(historyAtom),
  };
});

export const canUseProfileAtom = atom(
  (get) => get(profilesAtom).length > 0 && get(doorControllerAtom) !== null,
);

/** The profile of the pending edits, else of the latest run that had one, else the first by name. */
export const lastUsedProfileAtom = atom((get) => {
  const profiles = get(profilesAtom);
  const usages = [get(draftProfileAtom), ...get(historyAtom).map((record) => record.profile)];
  const lastUsage = usages.find((usage) => profiles.some(({ id }) => id === usage?.id));
  return profiles.find(({ id }) => id === lastUsage?.id) ?? profiles[0];
});
