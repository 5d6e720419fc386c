import type { SnapshotSource } from '@controller/snapshotSource';

import type { ProfileSettings, SiteProfile } from './siteProfile';
import type { PasswordAssignment } from '../credentials/passwordAssignments';
import type { PasswordReference } from '../credentials/passwordReference';
import type { PasswordVault, ReadPasswordResult } from '../credentials/passwordVault';
import type { StoredCollection } from '../storage/storedCollection';

export interface ProfileChanges {
  /** Null creates a profile. */
  profileId: string | null;
  settings: ProfileSettings;
  /** Null keeps the stored password, if there is one. */
  newPassword: string | null;
}

export type SaveProfileResult =
  { status: 'stored'; profileId: string } | { status: 'canceled' | 'noScreenLock' };

/** The snapshot is sorted by name. */
export interface ProfileStore extends SnapshotSource<readonly SiteProfile[]> {
  /** Unless the result is `stored`, nothing has changed. */
  saveProfile(changes: ProfileChanges, promptMessage: string): Promise<SaveProfileResult>;
  /** Deletes its password too. Its history records stay. */
  deleteProfile(profileId: string): Promise<void>;
  /** Shows exactly one prompt. Rejects if the profile has no password. */
  readPassword(profileId: string, promptMessage: string): Promise<ReadPasswordResult>;
  deletePassword(profileId: string): Promise<void>;
  /** The profile whose stored password the controller has, or may have after an unverified run. */
  findPasswordProfile(mac: string): SiteProfile | null;
  /** Includes the controllers that may have the password after an unverified run. */
  countControllersWithPassword(profileId: string): number;
}

export function createProfileStore(
  profiles: StoredCollection<SiteProfile>,
  assignments: StoredCollection<PasswordAssignment>,
  vault: PasswordVault,
  createUuid: () => string,
): ProfileStore {
  function getReference(profileId: string): PasswordReference | null {
    return profiles.findItem(profileId)?.passwordReference ?? null;
  }

  function saveReference(
    profileId: string,
    passwordReference: PasswordReference | null,
  ): Promise<void> {
    return profiles.updateItem(
      profileId,
      (profile) => profile && { ...profile, passwordReference },
    );
  }

  return {
    ...profiles.source,
    async saveProfile({ profileId, settings, newPassword }, promptMessage) {
      const id = profileId ?? createUuid();
      const saveSettings = (newReference?: PasswordReference) =>
        profiles.updateItem(id, () => ({
          ...settings,
          id,
          passwordReference: newReference ?? getReference(id),
        }));
      if (newPassword === null) {
        await saveSettings();
        return { status: 'stored', profileId: id };
      }
      const { status } = await vault.storePassword(newPassword, {
        promptMessage,
        getReference: () => getReference(id),
        saveReference: saveSettings,
      });
      return status === 'stored' ? { status, profileId: id } : { status };
    },
    async deleteProfile(profileId) {
      await profiles.updateItem(profileId, () => null);
      await vault.deleteUnreferencedPasswords();
    },
    readPassword: (profileId, promptMessage) =>
      vault.readPassword({
        promptMessage,
        getReference: () => getReference(profileId),
        saveReference: (reference) => saveReference(profileId, reference),
      }),
    async deletePassword(profileId) {
      await saveReference(profileId, null);
      await vault.deleteUnreferencedPasswords();
    },
    findPasswordProfile(mac) {
      const [latestProfile] = assignments
        .getLoadedItems()
        .filter((assignment) => assignment.mac === mac)
        .flatMap(({ passwordId }) =>
          profiles
            .getLoadedItems()
            .filter((profile) => profile.passwordReference?.id === passwordId),
        );
      return latestProfile ?? null;
    },
    countControllersWithPassword(profileId) {
      const passwordId = getReference(profileId)?.id;
      const macs = assignments
        .getLoadedItems()
        .filter((assignment) => assignment.passwordId === passwordId)
        .map((assignment) => assignment.mac);
      return new Set(macs).size;
    },
  };
}
