import type { Diagnostics } from '../diagnostics';

const STORE_NAMES = [
  'preferences',
  'trustedHosts',
  'defaultCredential',
  'profiles',
  'passwordAssignments',
  'history',
] as const;

export type StoreName = (typeof STORE_NAMES)[number];

export interface LoadableStore {
  /** Reads what is not loaded yet. Resolves with false if any of it is unreadable. Never rejects. */
  loadData(): Promise<boolean>;
  /** Reads once more, because a storage error can be transient, and removes what still fails. */
  removeUnreadableData(): Promise<void>;
}

export interface StoredData {
  /** Resolves with the names of the unreadable stores. Never rejects. Call it again to retry. */
  loadStoredData(): Promise<StoreName[]>;
  /** Removes only the unreadable values. When it resolves, every store is loaded. */
  resetUnreadableData(): Promise<void>;
}

export function createStoredData(
  stores: Record<StoreName, LoadableStore>,
  deleteUnreferencedPasswords: () => Promise<void>,
  diagnostics: Diagnostics,
): StoredData {
  return {
    async loadStoredData() {
      const isReadableByIndex = await Promise.all(
        STORE_NAMES.map((name) => stores[name].loadData()),
      );
      await deleteUnreferencedPasswords();
      if (isReadableByIndex.includes(false)) {
        diagnostics.reportEvent('storageUnreadable');
      }
      return STORE_NAMES.filter((_name, index) => !isReadableByIndex[index]);
    },
    async resetUnreadableData() {
      await Promise.all(STORE_NAMES.map((name) => stores[name].removeUnreadableData()));
      await deleteUnreferencedPasswords();
    },
  };
}
