import * as v from 'valibot';

import { openPersistedStore } from './persistedStore';

async function openStore(storedText: string | null = null) {
  const item = {
    readText: async () => storedText,
    writeText: jest.fn().mockResolvedValue(undefined),
  };
  const schema = v.object({ count: v.number() });
  return { item, store: await openPersistedStore({ item, schema, defaultState: { count: 0 } }) };
}

const incrementCount = ({ count }: { count: number }) => ({ count: count + 1 });

it('starts with the stored state', async () => {
  const { store } = await openStore('{"count":3}');

  expect(store.getState()).toEqual({ count: 3 });
});

it.each([null, '{"count"', '{"count":"3"}'])(
  'starts with the default state for %s',
  async storedText => {
    const { store } = await openStore(storedText);

    expect(store.getState()).toEqual({ count: 0 });
  },
);

it('applies simultaneous updates one after the other', async () => {
  const { item, store } = await openStore();

  await Promise.all([store.updateState(incrementCount), store.updateState(incrementCount)]);

  expect(item.writeText.mock.calls).toEqual([['{"count":1}'], ['{"count":2}']]);
});

it('keeps its state when a write fails', async () => {
  const { item, store } = await openStore();
  item.writeText.mockRejectedValueOnce(new Error('disk is full'));

  await expect(store.updateState(incrementCount)).rejects.toThrow('disk is full');

  expect(store.getState()).toEqual({ count: 0 });
});

it('applies the update that follows a failed one', async () => {
  const { item, store } = await openStore();
  item.writeText.mockRejectedValueOnce(new Error('disk is full'));

  await Promise.allSettled([store.updateState(incrementCount), store.updateState(incrementCount)]);

  expect(store.getState()).toEqual({ count: 1 });
});
