import axios from 'axios';

import type { ApplyFailureCode, NotVerifiedReason } from '@controller/apply/types';
import type { LoginFailure, RequestFailure } from '@controller/session/types';

import type { BuildInfo } from './adapters';

const REQUEST_TIMEOUT_MS = 5_000;

export type DiagnosticsEventName =
  | 'loginFailed'
  | 'hostKeyChanged'
  | 'connectionLost'
  | 'clockSetFailed'
  | 'applyVerified'
  | 'applyNotVerified'
  | 'applyFailed'
  | 'storageUnreadable';

export type DiagnosticsErrorCode =
  ApplyFailureCode | LoginFailure | NotVerifiedReason | RequestFailure | 'stillDrifting';

export interface Diagnostics {
  /** Returns at once. An event that cannot be sent is dropped. */
  reportEvent(name: DiagnosticsEventName, errorCode?: DiagnosticsErrorCode): void;
}

export function createDiagnostics(
  { appVersion, diagnosticsEndpoint }: BuildInfo,
  isEnabled: () => boolean,
): Diagnostics {
  return {
    reportEvent(name, errorCode) {
      if (!diagnosticsEndpoint?.startsWith('https://') || !isEnabled()) {
        return;
      }
      const event = { name, appVersion, errorCode: errorCode ?? null };
      // React Native sends cookies by default, and a cookie would link the events of one phone.
      const options = { timeout: REQUEST_TIMEOUT_MS, withCredentials: false };
      axios.post(diagnosticsEndpoint, event, options).catch(() => undefined);
    },
  };
}
