import {copyFileSync, mkdirSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

const CMAP_EXTENSION = '.bcmap';
const inputDirectory = path.join(path.dirname(require.resolve('pdfjs-dist/package.json')), 'cmaps');
const outputDirectory = path.join(__dirname, '../../src/importer/pdf/generated');

// The bundle cannot read files from node_modules, so the CMaps are embedded as base64.
const base64ByName = Object.fromEntries(
  readdirSync(inputDirectory)
    .filter(fileName => fileName.endsWith(CMAP_EXTENSION))
    .map(fileName => [
      path.basename(fileName, CMAP_EXTENSION),
      readFileSync(path.join(inputDirectory, fileName), 'base64'),
    ]),
);

mkdirSync(outputDirectory, {recursive: true});
writeFileSync(path.join(outputDirectory, 'cmaps.json'), JSON.stringify(base64ByName));
copyFileSync(path.join(inputDirectory, 'LICENSE'), path.join(outputDirectory, 'LICENSE'));
