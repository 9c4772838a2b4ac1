import * as v from 'valibot';
import {UnreadableRecordError} from '../domain/errors';
import type {KeyValueStorage} from '../service/keyValueStorage';

/** Returns null if `json` is missing, malformed or does not match `schema`. */
export function parseRecord<Value>(
  schema: v.GenericSchema<unknown, Value>,
  json: string | null | undefined,
): Value | null {
  try {
    return json ? v.parse(schema, JSON.parse(json)) : null;
  } catch {
    return null;
  }
}

export async function readOptionalRecord<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): Promise<Value | null> {
  const [json] = await storage.getMany([key]);
  return parseRecord(schema, json);
}

export async function readRecord<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): Promise<Value> {
  const value = await readOptionalRecord(storage, key, schema);
  if (value === null) {
    throw new UnreadableRecordError(key);
  }
  return value;
}

/** Writes all of `records` as JSON in one transaction. */
export function writeRecords(
  storage: KeyValueStorage,
  records: Record<string, unknown>,
): Promise<void> {
  const entries = Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)]);
  return storage.setMany(Object.fromEntries(entries));
}
