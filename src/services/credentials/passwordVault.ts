import pLimit from 'p-limit';

import type { Adapters } from '../adapters';
import { allocateSlot, clearUnusedSlots, getSlotKey } from './keystoreSlots';
import type { PasswordReference } from './passwordReference';

export interface StorePasswordResult {
  status: 'stored' | 'canceled' | 'noScreenLock';
}

export type ReadPasswordResult =
  | { status: 'unlocked'; password: string }
  /** `invalidated`: the keystore lost the password, as it does when the enrolled biometrics change. */
  | { status: 'canceled' | 'noScreenLock' | 'invalidated' };

interface PasswordRequest {
  /** Translated text for the system prompt. */
  promptMessage: string;
  /** Called when the request leaves the queue: an earlier request may have moved the password. */
  getReference: () => PasswordReference | null;
  saveReference: (nextReference: PasswordReference) => Promise<void>;
}

export interface PasswordVault {
  /** Writes to an unused slot, so the old password is intact until `saveReference` has succeeded. */
  storePassword(password: string, request: PasswordRequest): Promise<StorePasswordResult>;
  /** Shows exactly one prompt. */
  readPassword(request: PasswordRequest): Promise<ReadPasswordResult>;
  /**
   * Deletes replaced and deleted passwords, and those of an earlier install. Never rejects: what it
   * leaves is deleted on the next launch.
   */
  deleteUnreferencedPasswords: () => Promise<void>;
}

/** `listReferences` must throw while a store that holds references is unreadable. */
export function createPasswordVault(
  { keystore, deviceAuthentication, createUuid }: Adapters,
  listReferences: () => PasswordReference[],
): PasswordVault {
  const runExclusively = pLimit(1);

  function getUsedSlotIndexes(): Set<number> {
    return new Set(listReferences().map((reference) => reference.slotIndex));
  }

  async function deleteUnreferencedPasswords(): Promise<void> {
    try {
      await clearUnusedSlots(keystore, getUsedSlotIndexes());
    } catch {
      // Either the keystore failed, or an unreadable store may still refer to any slot.
    }
  }

  async function storePassword(
    password: string,
    { promptMessage, getReference, saveReference }: PasswordRequest,
  ): Promise<StorePasswordResult> {
    if (!(await deviceAuthentication.hasScreenLock())) {
      return { status: 'noScreenLock' };
    }
    const requiresBiometrics = keystore.canRequireBiometrics();
    const slotIndex = await allocateSlot(keystore, getUsedSlotIndexes());
    const options = { requiresBiometrics, promptMessage };
    const status = await keystore.writeSecret(getSlotKey(slotIndex), password, options);
    if (status === 'stored') {
      const reference = getReference();
      await saveReference({
        // Typing a lost password again restores it: the controllers that had it still have it.
        id: reference?.isInvalidated ? reference.id : createUuid(),
        slotIndex,
        protection: requiresBiometrics ? 'biometrics' : 'screenLock',
        updatedAtMs: Date.now(),
        isInvalidated: false,
      });
    }
    return { status };
  }

  async function readPassword({
    promptMessage,
    getReference,
    saveReference,
  }: PasswordRequest): Promise<ReadPasswordResult> {
    const reference = getReference();
    if (!reference) {
      throw new Error('readPassword requires a stored password, but getReference returned null');
    }
    if (!(await deviceAuthentication.hasScreenLock())) {
      return { status: 'noScreenLock' };
    }
    const requiresBiometrics = reference.protection === 'biometrics';
    if (!requiresBiometrics && !(await deviceAuthentication.authenticateUser(promptMessage))) {
      return { status: 'canceled' };
    }
    const options = { requiresBiometrics, promptMessage };
    const result = await keystore.readSecret(getSlotKey(reference.slotIndex), options);
    switch (result.status) {
      case 'found':
        return { status: 'unlocked', password: result.secret };
      case 'canceled':
        return result;
      case 'missing':
        // If the flag cannot be saved, the next read finds the loss again.
        await saveReference({ ...reference, isInvalidated: true }).catch(() => undefined);
        return { status: 'invalidated' };
    }
  }

  return {
    storePassword: (password, request) =>
      runExclusively(() => storePassword(password, request).finally(deleteUnreferencedPasswords)),
    readPassword: (request) => runExclusively(readPassword, request),
    deleteUnreferencedPasswords: () => runExclusively(deleteUnreferencedPasswords),
  };
}
