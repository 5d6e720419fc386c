import type { Keystore, KeystoreOptions } from '../adapters';

/**
 * The iOS Keychain survives an uninstall and cannot be enumerated. Passwords therefore occupy
 * numbered slots, and the slot count is in the keystore too, where the next install finds it.
 */
const SLOT_COUNT_KEY = 'passwordSlotCount';
const SLOT_COUNT_OPTIONS: KeystoreOptions = { requiresBiometrics: false, promptMessage: '' };

export function getSlotKey(slotIndex: number): string {
  return `password.${slotIndex}`;
}

async function readSlotCount(keystore: Keystore): Promise<number> {
  const result = await keystore.readSecret(SLOT_COUNT_KEY, SLOT_COUNT_OPTIONS);
  return result.status === 'found' ? Number(result.secret) : 0;
}

/** Resolves with the lowest unused index, once the stored slot count covers it. */
export async function allocateSlot(
  keystore: Keystore,
  usedIndexes: ReadonlySet<number>,
): Promise<number> {
  let slotIndex = 0;
  while (usedIndexes.has(slotIndex)) {
    slotIndex += 1;
  }
  if (slotIndex >= (await readSlotCount(keystore))) {
    await keystore.writeSecret(SLOT_COUNT_KEY, String(slotIndex + 1), SLOT_COUNT_OPTIONS);
  }
  return slotIndex;
}

export async function clearUnusedSlots(
  keystore: Keystore,
  usedIndexes: ReadonlySet<number>,
): Promise<void> {
  const slotCount = await readSlotCount(keystore);
  for (let slotIndex = 0; slotIndex < slotCount; slotIndex += 1) {
    if (!usedIndexes.has(slotIndex)) {
      await keystore.deleteSecret(getSlotKey(slotIndex));
    }
  }
  if (slotCount > 0 && usedIndexes.size === 0) {
    await keystore.deleteSecret(SLOT_COUNT_KEY);
  }
}
