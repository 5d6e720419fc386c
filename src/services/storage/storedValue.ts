import pLimit from 'p-limit';

import { createSnapshotPublisher, type SnapshotSource } from '@controller/snapshotSource';

import type { KeyValueStorage } from '../adapters';
import type { LoadableStore } from './storedData';
import { readValue, writeValue, type VersionedFormat } from './versionedFormat';

export interface StoredValueDefinition<Value> extends VersionedFormat<Value> {
  key: string;
  /** The value of a fresh install. */
  initialValue: Value;
}

export interface StoredValue<Value> extends LoadableStore {
  source: SnapshotSource<Value>;
  isLoaded(): boolean;
  /** Throws unless the value is loaded, so that no decision rests on `initialValue` by mistake. */
  getLoadedValue(): Value;
  /** Updates run one at a time. The snapshot changes only after the write has succeeded. */
  updateValue(computeValue: (currentValue: Value) => Value): Promise<void>;
}

export function createStoredValue<Value>(
  storage: KeyValueStorage,
  definition: StoredValueDefinition<Value>,
): StoredValue<Value> {
  const { key, initialValue } = definition;
  const { source, publishSnapshot } = createSnapshotPublisher(initialValue);
  const runExclusively = pLimit(1);
  let isLoaded = false;

  function getLoadedValue(): Value {
    if (!isLoaded) {
      throw new Error(`The stored value at key "${key}" is unreadable or not loaded yet`);
    }
    return source.getSnapshot();
  }

  async function loadValue(): Promise<boolean> {
    if (!isLoaded) {
      const result = await readValue(storage, key, definition);
      isLoaded = result.status !== 'unreadable';
      if (result.status === 'found') {
        publishSnapshot(result.value);
      }
    }
    return isLoaded;
  }

  return {
    source,
    isLoaded: () => isLoaded,
    getLoadedValue,
    loadData: () => runExclusively(loadValue),
    removeUnreadableData: () =>
      runExclusively(async () => {
        const isReadable = await loadValue();
        if (!isReadable) {
          await storage.removeItem(key);
          isLoaded = true;
        }
      }),
    updateValue: (computeValue) =>
      runExclusively(async () => {
        const currentValue = getLoadedValue();
        const nextValue = computeValue(currentValue);
        if (nextValue !== currentValue) {
          publishSnapshot(await writeValue(storage, key, definition, nextValue));
        }
      }),
  };
}
