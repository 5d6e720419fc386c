import { z } from 'zod';

import { createSimulatedPhone } from '@dev/simulator/simulatedPhone';

import { createStoredCollection } from './storedCollection';

const DEFINITION = {
  keyPrefix: 'number.',
  schema: z.number(),
  migrations: [],
  getId: String,
  compareItems: (first, second) => first - second,
};

function createNumbers(storedNumbers) {
  const phone = createSimulatedPhone();
  storedNumbers.forEach((data) =>
    phone.storedValues.set(`number.${data}`, JSON.stringify({ version: 1, data })),
  );
  return { phone, numbers: createStoredCollection(phone.adapters.keyValueStorage, DEFINITION) };
}

describe('loadData', () => {
  it('sorts the items', async () => {
    const { numbers } = createNumbers([3, 1, 2]);

    await numbers.loadData();

    expect(numbers.getLoadedItems()).toEqual([1, 2, 3]);
  });

  it('reports the collection as unreadable when the keys cannot be listed', async () => {
    const { phone, numbers } = createNumbers([1]);
    phone.failNextOperation('storageRead');

    expect(await numbers.loadData()).toBe(false);
  });

  it('reports an item under the key of another id as unreadable', async () => {
    const { phone, numbers } = createNumbers([]);
    phone.storedValues.set('number.1', '{"version":1,"data":2}');

    expect(await numbers.loadData()).toBe(false);
  });
});

describe('writes', () => {
  it('stores each item under its own key', async () => {
    const { phone, numbers } = createNumbers([1]);
    await numbers.loadData();

    await numbers.updateItem('2', () => 2);

    expect([...phone.storedValues.keys()]).toEqual(['number.1', 'number.2']);
  });

  it.each([
    ['an addition', (numbers) => numbers.updateItem('2', () => 2)],
    ['a removal', (numbers) => numbers.updateItem('1', () => null)],
    ['a bulk removal', (numbers) => numbers.removeItems(() => true)],
  ])('keeps the snapshot when %s fails', async (_title, writeItems) => {
    const { phone, numbers } = createNumbers([1]);
    await numbers.loadData();
    phone.failNextOperation('storageWrite');

    await expect(writeItems(numbers)).rejects.toThrow('storageWrite');

    expect(numbers.source.getSnapshot()).toEqual([1]);
  });
});

describe('removeUnreadableData', () => {
  it('keeps the other 1,999 items when one is corrupt', async () => {
    const { phone, numbers } = createNumbers(Array.from({ length: 2000 }, (_, index) => index));
    phone.storedValues.set('number.700', 'corrupt');

    await numbers.removeUnreadableData();

    expect(numbers.getLoadedItems()).toHaveLength(1999);
    expect(phone.storedValues.size).toBe(1999);
  });

  it('removes only the item that makes a batch read fail', async () => {
    const { phone, numbers } = createNumbers([1, 2, 3]);
    const error = new Error('Row too big to fit into CursorWindow');
    jest.spyOn(phone.adapters.keyValueStorage, 'multiGet').mockRejectedValue(error);
    jest.spyOn(phone.adapters.keyValueStorage, 'getItem').mockRejectedValueOnce(error);

    await numbers.removeUnreadableData();

    expect([...phone.storedValues.keys()]).toEqual(['number.2', 'number.3']);
  });
});
