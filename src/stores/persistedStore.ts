import { createStore } from 'zustand/vanilla';
import { coalesceCalls } from '../../domain/coalesceCalls';
import {
  readStoredValue,
  writeStoredValue,
  type StoredValueOptions,
} from '../services/storage/storedValue';

/** A store whose updates show at once and are then written to storage, one write at a time. */
export function createPersistedStore<Value>(options: StoredValueOptions<Value>) {
  type Update = (value: Value) => Value;

  const store = createStore(() => ({
    value: options.initialValue,
    isLoaded: false,
    hasStorageError: false,
  }));
  // Replayed over the stored value, so that a slow or failed read never overwrites it.
  const updatesBeforeLoad: Update[] = [];
  let storedValue = options.initialValue;

  async function loadValue(): Promise<void> {
    storedValue = await readStoredValue(options);
    const value = updatesBeforeLoad.reduce((result, update) => update(result), storedValue);
    store.setState({ value, isLoaded: true });
  }

  /** Loads if needed, writes pending changes, and returns the value that is now in storage. */
  const flushValue = coalesceCalls(async () => {
    try {
      if (!store.getState().isLoaded) await loadValue();
      const { value, hasStorageError } = store.getState();
      if (value !== storedValue) await writeStoredValue(options, value);
      storedValue = value;
      if (hasStorageError) store.setState({ hasStorageError: false });
      return value;
    } catch (error) {
      store.setState({ hasStorageError: true });
      throw error;
    }
  });

  /** A failure sets `hasStorageError`, and the next flush retries. */
  function flushInBackground(): void {
    flushValue().catch(() => {});
  }

  function updateValue(update: Update): void {
    if (!store.getState().isLoaded) updatesBeforeLoad.push(update);
    store.setState(({ value }) => ({ value: update(value) }));
    flushInBackground();
  }

  const getValue = () => store.getState().value;

  return { ...store, getValue, updateValue, flushValue, flushInBackground };
}
