import { z } from 'zod';

import type { FailedOutcome } from '@controller/apply/types';

import type { HistoryRecord } from '../history/historyRecord';
import type { CollectionDefinition, StoredCollection } from '../storage/storedCollection';

const passwordAssignmentSchema = z.object({
  /** The run that set the password. The assignment outlives the history record. */
  recordId: z.string(),
  mac: z.string(),
  passwordId: z.string(),
  assignedAtMs: z.number(),
});

/** A profile password that a controller has or, after a run that is not verified, may have. */
export type PasswordAssignment = Readonly<z.infer<typeof passwordAssignmentSchema>>;

export const PASSWORD_ASSIGNMENTS_DEFINITION: CollectionDefinition<PasswordAssignment> = {
  keyPrefix: 'passwordAssignment.',
  schema: passwordAssignmentSchema,
  migrations: [],
  getId: (assignment) => assignment.recordId,
  compareItems: (first, second) => second.assignedAtMs - first.assignedAtMs,
};

/** The password that a controller accepts after a run that changes it. */
export type PasswordState = FailedOutcome['passwordState'];

export async function updatePasswordAssignments(
  assignments: StoredCollection<PasswordAssignment>,
  record: HistoryRecord,
  outcomePasswordState: PasswordState,
): Promise<void> {
  const { id: recordId, mac, profilePasswordId: passwordId, startedAtMs: assignedAtMs } = record;
  if (!record.hasNewPassword && passwordId === null) {
    return;
  }
  // A run leaves out the profile's password only if it has logged in with that password.
  const passwordState = record.hasNewPassword ? outcomePasswordState : 'new';
  await assignments.updateItem(recordId, () =>
    passwordId === null || passwordState === 'old'
      ? null
      : { recordId, mac, passwordId, assignedAtMs },
  );
  if (passwordState === 'new') {
    await assignments.removeItems(
      (assignment) => assignment.mac === mac && assignment.recordId !== recordId,
    );
  }
}
