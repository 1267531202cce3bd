import * as v from 'valibot';

/** One key of the key-value storage. */
export interface StorageItem {
  readText(): Promise<string | null>;
  writeText(text: string): Promise<void>;
}

/** Returns null if `storedText` is missing, is not JSON or does not match `schema`. */
export function parseStoredText<Value>(
  storedText: string | null,
  schema: v.GenericSchema<unknown, Value>,
): Value | null {
  try {
    return storedText === null ? null : v.parse(schema, JSON.parse(storedText));
  } catch {
    return null;
  }
}
