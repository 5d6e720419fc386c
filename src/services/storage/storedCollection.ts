import pLimit from 'p-limit';

import { createSnapshotPublisher, type SnapshotSource } from '@controller/snapshotSource';

import type { KeyValueStorage } from '../adapters';
import type { LoadableStore } from './storedData';
import { readValues, writeValue, type VersionedFormat } from './versionedFormat';

export interface CollectionDefinition<Item> extends VersionedFormat<Item> {
  /** An item's key is `keyPrefix` followed by its id. */
  keyPrefix: string;
  getId: (item: Item) => string;
  /** The order of the snapshot. */
  compareItems: (first: Item, second: Item) => number;
  /** Applied to each item that an earlier launch wrote. */
  restoreItem?: (item: Item) => Item;
}

/** Writes run one at a time. The snapshot changes only after a write has succeeded. */
export interface StoredCollection<Item> extends LoadableStore {
  source: SnapshotSource<readonly Item[]>;
  /** Throws unless every item is loaded, so that no decision rests on part of the collection. */
  getLoadedItems: () => readonly Item[];
  /** Throws like `getLoadedItems`. */
  findItem: (id: string) => Item | null;
  /** Adds, replaces or removes one item. Null stands for no item, as argument and as result. */
  updateItem(id: string, computeItem: (currentItem: Item | null) => Item | null): Promise<void>;
  removeItems(shouldRemove: (item: Item) => boolean): Promise<void>;
}

/** One key per item: Android limits an entry to about 2 MB, and a corrupt entry affects one item. */
export function createStoredCollection<Item>(
  storage: KeyValueStorage,
  definition: CollectionDefinition<Item>,
): StoredCollection<Item> {
  const { keyPrefix, getId, compareItems, restoreItem = (item) => item } = definition;
  const { source, publishSnapshot } = createSnapshotPublisher<readonly Item[]>([]);
  const runExclusively = pLimit(1);
  const getKey = (item: Item) => keyPrefix + getId(item);
  let isLoaded = false;

  function getLoadedItems(): readonly Item[] {
    if (!isLoaded) {
      throw new Error(`The collection at keyPrefix "${keyPrefix}" is unreadable or not loaded yet`);
    }
    return source.getSnapshot();
  }

  function findItem(id: string): Item | null {
    return getLoadedItems().find((item) => getId(item) === id) ?? null;
  }

  /** Publishes the readable items and resolves with the keys of the others. */
  async function loadItems(): Promise<string[]> {
    if (isLoaded) {
      return [];
    }
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const items: Item[] = [];
    const unreadableKeys: string[] = [];
    for (const [key, result] of await readValues(storage, keys, definition)) {
      if (result.status === 'found' && getKey(result.value) === key) {
        items.push(restoreItem(result.value));
      } else {
        unreadableKeys.push(key);
      }
    }
    isLoaded = unreadableKeys.length === 0;
    publishSnapshot(items.sort(compareItems));
    return unreadableKeys;
  }

  return {
    source,
    getLoadedItems,
    findItem,
    loadData: () =>
      runExclusively(loadItems).then(
        (unreadableKeys) => unreadableKeys.length === 0,
        () => false,
      ),
    removeUnreadableData: () =>
      runExclusively(async () => {
        await storage.multiRemove(await loadItems());
        isLoaded = true;
      }),
    updateItem: (id, computeItem) =>
      runExclusively(async () => {
        const currentItem = findItem(id);
        const nextItem = computeItem(currentItem);
        if (nextItem === currentItem) {
          return;
        }
        const otherItems = getLoadedItems().filter((item) => item !== currentItem);
        if (nextItem === null) {
          await storage.removeItem(keyPrefix + id);
          publishSnapshot(otherItems);
        } else {
          const storedItem = await writeValue(storage, keyPrefix + id, definition, nextItem);
          publishSnapshot([storedItem, ...otherItems].sort(compareItems));
        }
      }),
    removeItems: (shouldRemove) =>
      runExclusively(async () => {
        const items = getLoadedItems();
        await storage.multiRemove(items.filter(shouldRemove).map(getKey));
        publishSnapshot(items.filter((item) => !shouldRemove(item)));
      }),
  };
}
