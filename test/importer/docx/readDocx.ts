import {importDocx} from '../../../src/importer/docx/importDocx';
import {readOutline} from '../support/readOutline';
import {buildDocx, type DocxOptions} from './buildDocx';

export async function readDocx(options: DocxOptions): Promise<string[]> {
  return readOutline(importDocx, await buildDocx(options));
}
