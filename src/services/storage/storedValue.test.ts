import { z } from 'zod';

import { createSimulatedPhone } from '@dev/simulator/simulatedPhone';

import { createStoredValue } from './storedValue';

const UNREADABLE_TEXTS = [
  ['truncated JSON', '{"version":1,"da'],
  ['an empty string', ''],
  ['a missing version', '{"data":5}'],
  ['a newer version', '{"version":2,"data":5}'],
  ['data of another type', '{"version":1,"data":"five"}'],
];

const incrementCount = (count) => count + 1;

function createCounter(storedText = '{"version":1,"data":5}', migrations = []) {
  const phone = createSimulatedPhone();
  phone.storedValues.set('counter', storedText);
  const definition = { key: 'counter', schema: z.number(), migrations, initialValue: 0 };
  return { phone, counter: createStoredValue(phone.adapters.keyValueStorage, definition) };
}

describe('loadData', () => {
  it.each(UNREADABLE_TEXTS)('reports %s as unreadable', async (_title, storedText) => {
    const { counter } = createCounter(storedText);

    expect(await counter.loadData()).toBe(false);
  });

  it('reports a storage error as unreadable', async () => {
    const { phone, counter } = createCounter();
    phone.failNextOperation('storageRead');

    expect(await counter.loadData()).toBe(false);
  });

  it('reads the value on a retry after a storage error', async () => {
    const { phone, counter } = createCounter();
    phone.failNextOperation('storageRead');
    await counter.loadData();

    await counter.loadData();

    expect(counter.getLoadedValue()).toBe(5);
  });

  it.each([
    ['{"version":1,"data":"5"}', 500],
    ['{"version":2,"data":5}', 500],
    ['{"version":3,"data":5}', 5],
  ])('applies only the later migrations to %s', async (storedText, expected) => {
    const { counter } = createCounter(storedText, [Number, (count) => count * 100]);

    await counter.loadData();

    expect(counter.getLoadedValue()).toBe(expected);
  });
});

describe('updateValue', () => {
  it('rejects before the value is loaded', async () => {
    const { counter } = createCounter();

    await expect(counter.updateValue(incrementCount)).rejects.toThrow('not loaded');
  });

  it('applies concurrent updates one after the other', async () => {
    const { phone, counter } = createCounter();
    await counter.loadData();

    await Promise.all([counter.updateValue(incrementCount), counter.updateValue(incrementCount)]);

    expect(phone.storedValues.get('counter')).toBe('{"version":1,"data":7}');
  });

  it('keeps the snapshot when the write fails', async () => {
    const { phone, counter } = createCounter();
    await counter.loadData();
    phone.failNextOperation('storageWrite');

    await expect(counter.updateValue(incrementCount)).rejects.toThrow('storageWrite');

    expect(counter.source.getSnapshot()).toBe(5);
  });

  it('rejects a value that the next launch could not read', async () => {
    const { counter } = createCounter();
    await counter.loadData();

    await expect(counter.updateValue(() => NaN)).rejects.toThrow('NaN');
  });

  it('notifies a listener until it is removed', async () => {
    const { counter } = createCounter();
    await counter.loadData();
    const listener = jest.fn();
    const subscription = counter.source.addSnapshotListener(listener);

    await counter.updateValue(incrementCount);
    subscription.remove();
    await counter.updateValue(incrementCount);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('removeUnreadableData', () => {
  it('makes an unreadable value writable again, from its initial value', async () => {
    const { counter } = createCounter('corrupt');

    await counter.removeUnreadableData();
    await counter.updateValue(incrementCount);

    expect(counter.getLoadedValue()).toBe(1);
  });

  it('keeps a value whose storage error was transient', async () => {
    const { phone, counter } = createCounter();
    phone.failNextOperation('storageRead');
    await counter.loadData();

    await counter.removeUnreadableData();

    expect(counter.getLoadedValue()).toBe(5);
  });
});
