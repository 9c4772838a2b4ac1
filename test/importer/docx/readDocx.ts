import {importDocx} from '../../../src/importer/docx/importDocx';
import {readOutline} from '../html/readOutline';
import {buildDocx, type DocxOptions} from './buildDocx';

export async function readDocx(options: DocxOptions): Promise<string[]> {
  return readOutline(importDocx, await buildDocx(options));
}
