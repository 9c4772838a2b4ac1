import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {XMLValidator} from 'fast-xml-parser';
import {LANGUAGES} from '../../src/domain/settings';

export const APPLICATION_ID = 'app.fovea.reader';

/** Both systems name the Chinese translation by its script. */
export const LANGUAGE_TAGS = LANGUAGES.map(language => (language === 'zh' ? 'zh-Hans' : language));

export const FONT_FILE_NAMES = readdirSync('assets/fonts').filter(name => /\.[ot]tf$/.test(name));

export const packageJson = readJson<{
  version: string;
  dependencies: Record<string, string>;
}>('package.json');

export function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(path, 'utf8'));
}

/** Throws if the file is not well-formed XML. */
export function readXml(path: string): string {
  const xml = readFileSync(path, 'utf8');
  const result = XMLValidator.validate(xml);
  assert(result === true, `${path} is malformed: ${JSON.stringify(result)}`);
  return xml;
}

export function listFiles(directory: string): string[] {
  return readdirSync(directory, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name));
}

/** Returns the first capture group of every match. */
export function findAll(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}

export function assertExists(path: string, referrer: string): void {
  assert(existsSync(path), `${referrer} names ${path}, which does not exist`);
}
