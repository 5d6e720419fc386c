import type { InspectedController, LoginFailure } from '@controller/session/types';
import type { ReadPasswordResult } from '@services/credentials/passwordVault';
import type { TrustedHost } from '@services/trustedHosts';

/** Shows one system prompt. */
export type ReadPassword = () => Promise<ReadPasswordResult>;

export interface LoginInputs {
  username: string;
  /** The typed password, or the function that reads a stored one. */
  password: string | ReadPassword;
}

/** Why an attempt ended without a session: a `LoginFailure`, or a cause on the phone. */
export type LoginError =
  | LoginFailure
  | 'unlockCanceled'
  | 'noScreenLock'
  | 'passwordInvalidated'
  | 'passwordUnreadable'
  | 'trustNotSaved';

export type HostKeyPrompt =
  | { status: 'firstContact'; controller: InspectedController }
  | {
      status: 'keyChanged' | 'confirmingReplacement';
      controller: InspectedController;
      trustedHost: TrustedHost;
    };

export type LoginState =
  | { status: 'idle'; error: LoginError | null; pauseEndMs: number | null }
  /** `unlocking`: the system prompt for a stored password is open. */
  | { status: 'unlocking' | 'connecting' | 'connected' }
  | HostKeyPrompt;
