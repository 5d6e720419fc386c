import { atom } from 'jotai';

import type { ControllerConfig } from '@controller/config/types';
import type { PasswordState } from '@services/credentials/passwordAssignments';
import type { HistoryRecord } from '@services/history/historyRecord';
import { identifyLoginPassword } from '@services/history/identifyLoginPassword';
import { servicesAtom } from '@state/services';
import { sessionAtom } from '@state/session';
import { readActiveConfigAtom, reconnectSessionAtom } from '@state/sessionActions';

export interface CheckInputs {
  activeConfig: ControllerConfig;
  loginPassword: PasswordState;
}

interface ReadRequest {
  record: HistoryRecord;
  /** Translated text for the prompt that unlocks the profile's password. */
  promptMessage: string;
  signal: AbortSignal;
}

/** Reconnects a lost session first. Resolves with null if the active config cannot be read. */
export const readCheckInputsAtom = atom(
  null,
  async (get, set, { record, promptMessage, signal }: ReadRequest): Promise<CheckInputs | null> => {
    if (get(sessionAtom)?.status === 'lost') {
      await set(reconnectSessionAtom, signal);
    }
    const readStatus = await set(readActiveConfigAtom);
    const session = get(sessionAtom);
    if (signal.aborted || readStatus !== 'ok' || session?.status !== 'connected') {
      return null;
    }
    const { activeConfig, credentials } = session;
    const { profiles } = get(servicesAtom);
    const { password } = credentials;
    const loginPassword = await identifyLoginPassword(profiles, {
      record,
      password,
      promptMessage,
    });
    return activeConfig && { activeConfig, loginPassword };
  },
);
