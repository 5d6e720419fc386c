import type { ComputeSha256 } from '@controller/session/hostKeyTrust';
import type { Transports } from '@controller/transports';

/** The part of AsyncStorage that the services use. It never receives a password. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface KeystoreOptions {
  /** When true, the keystore itself prompts for biometrics. A read must repeat the write's value. */
  requiresBiometrics: boolean;
  /** Translated text for the system prompt. */
  promptMessage: string;
}

export type KeystoreReadResult =
  | { status: 'found'; secret: string }
  /** Never stored, or invalidated by a change of the enrolled biometrics. */
  | { status: 'missing' }
  | { status: 'canceled' };

/** The phone's encrypted store. A `key` holds only letters, digits, `.`, `-` and `_`. */
export interface Keystore {
  canRequireBiometrics(): boolean;
  readSecret(key: string, options: KeystoreOptions): Promise<KeystoreReadResult>;
  writeSecret(
    key: string,
    secret: string,
    options: KeystoreOptions,
  ): Promise<'stored' | 'canceled'>;
  deleteSecret(key: string): Promise<void>;
}

export interface DeviceAuthentication {
  hasScreenLock(): Promise<boolean>;
  /** Prompts for biometrics or the passcode. Resolves with false when the user fails or cancels. */
  authenticateUser(promptMessage: string): Promise<boolean>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: Uint8Array;
}

export interface ShareSheet {
  shareFile(file: SharedFile): Promise<void>;
}

export interface BuildInfo {
  appVersion: string;
  /** An HTTPS URL. With null, no diagnostics event is sent. */
  diagnosticsEndpoint: string | null;
}

/** Everything that differs between the phone, the preview and the tests. */
export interface Adapters extends Transports {
  keyValueStorage: KeyValueStorage;
  keystore: Keystore;
  deviceAuthentication: DeviceAuthentication;
  shareSheet: ShareSheet;
  buildInfo: BuildInfo;
  computeSha256: ComputeSha256;
  createUuid: () => string;
}
