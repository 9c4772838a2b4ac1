import * as v from 'valibot';
import {
  type AppSettings,
  DEFAULT_APP_SETTINGS,
  DEFAULT_READING_SETTINGS,
  LANGUAGES,
  type ReadingSettings,
  SETTING_RANGES,
  type SettingRange,
  THEME_NAMES,
} from '../domain/settings';
import type {KeyValueStorage} from '../service/keyValueStorage';
import {getSettingKey} from './keys';
import {parseRecord, writeRecords} from './records';

export type Settings = ReadingSettings & AppSettings;

const createRangeSchema = ({min, max}: SettingRange) =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));

const SETTING_SCHEMAS: Record<keyof Settings, v.GenericSchema> = {
  fontSize: createRangeSchema(SETTING_RANGES.fontSize),
  lineSpacing: createRangeSchema(SETTING_RANGES.lineSpacing),
  letterSpacing: createRangeSchema(SETTING_RANGES.letterSpacing),
  bionicIntensity: createRangeSchema(SETTING_RANGES.bionicIntensity),
  rsvpWpm: createRangeSchema(SETTING_RANGES.rsvpWpm),
  theme: v.picklist(THEME_NAMES),
  dyslexiaFont: v.boolean(),
  lineFocus: v.boolean(),
  language: v.picklist(['auto', ...LANGUAGES]),
  adFree: v.boolean(),
  entitlementCheckedAt: v.string(),
  lastInterstitialAt: v.string(),
};

export async function loadSettings(storage: KeyValueStorage): Promise<Settings> {
  const schemaEntries = Object.entries(SETTING_SCHEMAS);
  const values = await storage.getMany(schemaEntries.map(([name]) => getSettingKey(name)));
  const storedEntries = schemaEntries
    .map(([name, schema], index) => [name, parseRecord(schema, values[index])])
    .filter(([, value]) => value !== null);
  return {
    ...DEFAULT_READING_SETTINGS,
    ...DEFAULT_APP_SETTINGS,
    ...Object.fromEntries(storedEntries),
  };
}

/** Each setting is its own record, so a change never writes a default over another setting. */
export function saveSettings(storage: KeyValueStorage, changes: Partial<Settings>): Promise<void> {
  const entries = Object.entries(changes).map(([name, value]) => [getSettingKey(name), value]);
  return writeRecords(storage, Object.fromEntries(entries));
}
