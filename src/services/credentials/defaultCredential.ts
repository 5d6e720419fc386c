import { z } from 'zod';

import type { SnapshotSource } from '@controller/snapshotSource';

import { passwordReferenceSchema } from './passwordReference';
import type { PasswordVault, ReadPasswordResult, StorePasswordResult } from './passwordVault';
import type { StoredValue, StoredValueDefinition } from '../storage/storedValue';

const defaultCredentialSchema = z.object({
  username: z.string(),
  passwordReference: passwordReferenceSchema,
});

export type DefaultCredential = Readonly<z.infer<typeof defaultCredentialSchema>>;

export const DEFAULT_CREDENTIAL_DEFINITION: StoredValueDefinition<DefaultCredential | null> = {
  key: 'defaultCredential',
  schema: defaultCredentialSchema.nullable(),
  migrations: [],
  initialValue: null,
};

/** The snapshot is null while no credential is stored. */
export interface DefaultCredentialStore extends SnapshotSource<DefaultCredential | null> {
  /** Sets or replaces both values. Unless the result is `stored`, the old ones are intact. */
  saveCredential(
    credential: { username: string; password: string },
    promptMessage: string,
  ): Promise<StorePasswordResult>;
  /** Keeps the stored password and shows no prompt. */
  changeUsername(username: string): Promise<void>;
  /** Shows exactly one prompt. Rejects if no credential is stored. */
  readPassword(promptMessage: string): Promise<ReadPasswordResult>;
  deleteCredential(): Promise<void>;
}

export function createDefaultCredentialStore(
  storedValue: StoredValue<DefaultCredential | null>,
  vault: PasswordVault,
): DefaultCredentialStore {
  const getReference = () => storedValue.getLoadedValue()?.passwordReference ?? null;

  function updateCredential(changes: Partial<DefaultCredential>): Promise<void> {
    return storedValue.updateValue((credential) => credential && { ...credential, ...changes });
  }

  return {
    ...storedValue.source,
    saveCredential: ({ username, password }, promptMessage) =>
      vault.storePassword(password, {
        promptMessage,
        getReference,
        saveReference: (passwordReference) =>
          storedValue.updateValue(() => ({ username: username.trim(), passwordReference })),
      }),
    changeUsername: (username) => updateCredential({ username: username.trim() }),
    readPassword: (promptMessage) =>
      vault.readPassword({
        promptMessage,
        getReference,
        saveReference: (passwordReference) => updateCredential({ passwordReference }),
      }),
    async deleteCredential() {
      await storedValue.updateValue(() => null);
      await vault.deleteUnreferencedPasswords();
    },
  };
}
