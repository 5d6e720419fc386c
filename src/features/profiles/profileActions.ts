/** The profile store's writes. Each also updates the drafts that hold the profile's password. */

import { atom } from 'jotai';

import type { ProfileChanges } from '@services/profiles/profileStore';
import { replaceProfilePasswordAtom } from '@state/configDraft';
import { servicesAtom } from '@state/services';

export const saveProfileAtom = atom(
  null,
  async (get, set, changes: ProfileChanges, promptMessage: string) => {
    const { profiles } = get(servicesAtom);
    const result = await profiles.saveProfile(changes, promptMessage);
    if (result.status !== 'stored') {
      return result;
    }
    const savedProfile = profiles.getSnapshot().find(({ id }) => id === result.profileId);
    const passwordId = savedProfile?.passwordReference?.id ?? null;
    const password = changes.newPassword;
    if (password !== null && passwordId !== null) {
      set(replaceProfilePasswordAtom, result.profileId, { password, passwordId });
    }
    return { ...result, passwordId };
  },
);

export const deleteProfileAtom = atom(null, async (get, set, profileId: string) => {
  await get(servicesAtom).profiles.deleteProfile(profileId);
  set(replaceProfilePasswordAtom, profileId, null);
});

export const deleteProfilePasswordAtom = atom(null, async (get, set, profileId: string) => {
  await get(servicesAtom).profiles.deletePassword(profileId);
  set(replaceProfilePasswordAtom, profileId, null);
});
