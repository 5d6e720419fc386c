import type { PlannedWrite } from '@controller/apply/types';
import type { ControllerIdentity } from '@controller/session/types';
import type { SnapshotSource } from '@controller/snapshotSource';
import type { Endpoint } from '@controller/transports';

import type { HistoryRecord, HistoryStatus } from './historyRecord';
import {
  updatePasswordAssignments,
  type PasswordState,
  type PasswordAssignment,
} from '../credentials/passwordAssignments';
import type { StoredCollection } from '../storage/storedCollection';

export interface ProfileUsage {
  id: string;
  name: string;
  /** The profile's `passwordReference.id` if the run's new password is the profile's, else null. */
  passwordId: string | null;
}

export interface RunStart extends PlannedWrite {
  identity: ControllerIdentity;
  /** Where the session is connected. */
  endpoint: Endpoint;
  profile: ProfileUsage | null;
}

export interface RunOutcome {
  status: HistoryStatus;
  /** The address in the config that was read back. A DHCP record has no other. */
  newAddress?: string | null;
  /** Defaults to the usual state for `status`. */
  passwordState?: PasswordState;
}

const DEFAULT_PASSWORD_STATES: Record<HistoryStatus, PasswordState> = {
  verified: 'new',
  notVerified: 'either',
  failed: 'old',
};

/** The snapshot lists the newest record first. */
export interface HistoryStore extends SnapshotSource<readonly HistoryRecord[]> {
  /** Await it before the write. Resolves with the id of a record that is `notVerified`. */
  recordRunStart(run: RunStart): Promise<string>;
  /** Await it before a retry's write. The record is `notVerified` again until the next outcome. */
  recordRetry(recordId: string, plannedWrite: PlannedWrite): Promise<void>;
  /** A later outcome replaces an earlier one. Does nothing if the record was deleted. */
  recordRunOutcome(recordId: string, outcome: RunOutcome): Promise<void>;
  /** Adds a finished run to the profile that was saved from its controller. */
  linkRecordToProfile(recordId: string, profile: ProfileUsage): Promise<void>;
  deleteRecord(recordId: string): Promise<void>;
  clearHistory(): Promise<void>;
}

export function createHistoryStore(
  records: StoredCollection<HistoryRecord>,
  assignments: StoredCollection<PasswordAssignment>,
  createUuid: () => string,
): HistoryStore {
  async function updateRecord(
    recordId: string,
    computeRecord: (record: HistoryRecord | null) => HistoryRecord | null,
    passwordState?: PasswordState,
  ): Promise<void> {
    await records.updateItem(recordId, computeRecord);
    const record = records.findItem(recordId);
    if (record) {
      await updatePasswordAssignments(
        assignments,
        record,
        passwordState ?? DEFAULT_PASSWORD_STATES[record.status],
      );
    }
  }

  function deleteRecord(recordId: string): Promise<void> {
    return records.updateItem(recordId, () => null);
  }

  return {
    ...records.source,
    async recordRunStart({
      identity,
      endpoint,
      profile,
      previousConfig,
      targetConfig,
      hasNewPassword,
    }) {
      const id = createUuid();
      const { mac, model, firmware } = identity;
      const { network } = targetConfig;
      await updateRecord(id, () => ({
        id,
        sequenceNumber: (records.getLoadedItems()[0]?.sequenceNumber ?? 0) + 1,
        startedAtMs: Date.now(),
        finishedAtMs: null,
        status: 'notVerified',
        isInterrupted: false,
        profile,
        mac,
        model,
        firmware,
        oldAddress: previousConfig.network.ip ?? endpoint.host,
        newAddress: network.mode === 'static' ? network.ip : null,
        port: endpoint.port,
        targetConfig,
        hasNewPassword,
        profilePasswordId: profile?.passwordId ?? null,
      })).catch(async (error: unknown) => {
        // The run now writes nothing, so a record that is already stored must not ask for a check.
        await deleteRecord(id);
        throw error;
      });
      return id;
    },
    recordRetry: (recordId, { targetConfig }) =>
      updateRecord(
        recordId,
        (record) =>
          record && { ...record, finishedAtMs: null, status: 'notVerified', targetConfig },
      ),
    recordRunOutcome: (recordId, { status, newAddress, passwordState }) =>
      updateRecord(
        recordId,
        (record) =>
          record && {
            ...record,
            finishedAtMs: Date.now(),
            status,
            isInterrupted: false,
            newAddress: newAddress ?? record.newAddress,
          },
        passwordState,
      ),
    linkRecordToProfile: (recordId, profile) =>
      updateRecord(
        recordId,
        (record) => record && { ...record, profile, profilePasswordId: profile.passwordId },
      ),
    deleteRecord,
    clearHistory: () => records.removeItems(() => true),
  };
}
