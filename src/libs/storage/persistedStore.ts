import type * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand';

import { parseStoredText, type StorageItem } from './storageItem';

export interface PersistedStore<State> extends Omit<StoreApi<State>, 'setState'> {
  /**
   * Merges the result of `getChanges` into the state. Updates run one at a time, and subscribers
   * see one only after it is stored. If storing fails, this rejects and the state is unchanged.
   */
  updateState(getChanges: (state: State) => Partial<State>): Promise<void>;
}

interface PersistedStoreOptions<State> {
  item: StorageItem;
  schema: v.GenericSchema<unknown, State>;
  defaultState: State;
  /** Receives stored text that does not match `schema`, before an update can replace it. */
  onUnreadable?(storedText: string): Promise<void>;
}

export async function openPersistedStore<State>({
  item,
  schema,
  defaultState,
  onUnreadable,
}: PersistedStoreOptions<State>): Promise<PersistedStore<State>> {
  const storedText = await item.readText();
  const storedState = parseStoredText(storedText, schema);
  if (storedText !== null && storedState === null) {
    await onUnreadable?.(storedText);
  }

  const { setState, ...store } = createStore<State>(() => storedState ?? defaultState);
  let lastUpdate = Promise.resolve();

  function updateState(getChanges: (state: State) => Partial<State>): Promise<void> {
    lastUpdate = Promise.allSettled([lastUpdate]).then(async () => {
      const nextState = { ...store.getState(), ...getChanges(store.getState()) };
      await item.writeText(JSON.stringify(nextState));
      setState(nextState);
    });
    return lastUpdate;
  }

  return { ...store, updateState };
}
