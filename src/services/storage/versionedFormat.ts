import { z } from 'zod';

import type { KeyValueStorage } from '../adapters';

export interface VersionedFormat<Value> {
  /** The schema of the current version. */
  schema: z.ZodType<Value>;
  /** `migrations[0]` converts version 1 to 2, so the current version is `migrations.length + 1`. */
  migrations: readonly ((data: unknown) => unknown)[];
}

type ReadResult<Value> =
  { status: 'found'; value: Value } | { status: 'missing' } | { status: 'unreadable' };

type KeyedResult<Value> = [key: string, result: ReadResult<Value>];

/** AsyncStorage's `multiGet` removes duplicate keys in quadratic time. */
const READ_BATCH_SIZE = 250;

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown() });

function getCurrentVersion(format: VersionedFormat<unknown>): number {
  return format.migrations.length + 1;
}

function decodeValue<Value>(
  format: VersionedFormat<Value>,
  text: string | null,
): ReadResult<Value> {
  if (text === null) {
    return { status: 'missing' };
  }
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > getCurrentVersion(format)) {
      return { status: 'unreadable' };
    }
    const migratedData = format.migrations
      .slice(version - 1)
      .reduce((olderData, migrateData) => migrateData(olderData), data);
    return { status: 'found', value: format.schema.parse(migratedData) };
  } catch {
    return { status: 'unreadable' };
  }
}

export async function readValue<Value>(
  storage: KeyValueStorage,
  key: string,
  format: VersionedFormat<Value>,
): Promise<ReadResult<Value>> {
  try {
    return decodeValue(format, await storage.getItem(key));
  } catch {
    return { status: 'unreadable' };
  }
}

async function readBatch<Value>(
  storage: KeyValueStorage,
  keys: readonly string[],
  format: VersionedFormat<Value>,
): Promise<KeyedResult<Value>[]> {
  try {
    const entries = await storage.multiGet(keys);
    return entries.map(([key, text]) => [key, decodeValue(format, text)]);
  } catch {
    // One unreadable entry fails the whole batch. Single reads tell which one it is.
    return Promise.all(keys.map(async (key) => [key, await readValue(storage, key, format)]));
  }
}

export async function readValues<Value>(
  storage: KeyValueStorage,
  keys: readonly string[],
  format: VersionedFormat<Value>,
): Promise<KeyedResult<Value>[]> {
  const results: KeyedResult<Value>[] = [];
  for (let index = 0; index < keys.length; index += READ_BATCH_SIZE) {
    results.push(...(await readBatch(storage, keys.slice(index, index + READ_BATCH_SIZE), format)));
  }
  return results;
}

/**
 * Resolves with the value as stored. Parsing it first drops each property that the schema does not
 * name, and rejects a value that the next launch could not read.
 */
export async function writeValue<Value>(
  storage: KeyValueStorage,
  key: string,
  format: VersionedFormat<Value>,
  value: Value,
): Promise<Value> {
  const data = format.schema.parse(value);
  await storage.setItem(key, JSON.stringify({ version: getCurrentVersion(format), data }));
  return data;
}
