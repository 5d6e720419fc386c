import { z } from 'zod';

import { storedServerSchema, storedTimeSchema } from '../storage/configSchemas';
import type { CollectionDefinition } from '../storage/storedCollection';

/** `z.object` drops `security.newPassword` and every unknown property, which could be a secret. */
const targetConfigSchema = z.object({
  network: z.object({
    mode: z.enum(['dhcp', 'static']),
    ip: z.string().nullable(),
    prefix: z.number().nullable(),
    gateway: z.string().nullable(),
    dns: z.array(z.string()),
    hostname: z.string(),
  }),
  server: storedServerSchema,
  time: storedTimeSchema,
  security: z.object({ sshEnabled: z.boolean() }),
});

const historyRecordSchema = z.object({
  id: z.string(),
  /** Orders the records, which `startedAtMs` cannot: the phone's clock may be set back. */
  sequenceNumber: z.int(),
  startedAtMs: z.number(),
  /** Null while the run has no recorded outcome. */
  finishedAtMs: z.number().nullable(),
  status: z.enum(['verified', 'notVerified', 'failed']),
  /** True if the app ended before the run did. */
  isInterrupted: z.boolean(),
  /** The profile as it was named at the time. It may have been deleted since. */
  profile: z.object({ id: z.string(), name: z.string() }).nullable(),
  mac: z.string(),
  model: z.string(),
  firmware: z.string(),
  oldAddress: z.string(),
  /** Null for a DHCP target whose lease is not known. */
  newAddress: z.string().nullable(),
  /** The SSH port. */
  port: z.number(),
  targetConfig: targetConfigSchema,
  hasNewPassword: z.boolean(),
  /** The `PasswordReference.id` of the new password, if that is a profile's. */
  profilePasswordId: z.string().nullable(),
});

export type HistoryRecord = Readonly<z.infer<typeof historyRecordSchema>>;

export type HistoryStatus = HistoryRecord['status'];

export const HISTORY_DEFINITION: CollectionDefinition<HistoryRecord> = {
  keyPrefix: 'history.',
  schema: historyRecordSchema,
  migrations: [],
  getId: (record) => record.id,
  compareItems: (first, second) => second.sequenceNumber - first.sequenceNumber,
  restoreItem: (record) => ({ ...record, isInterrupted: record.finishedAtMs === null }),
};
