import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';

export function writeAsset(path: string, content: Buffer | string): void {
  mkdirSync(dirname(path), {recursive: true});
  writeFileSync(path, content);
}
