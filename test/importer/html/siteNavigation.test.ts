import {importHtml} from '../../../src/importer/html/importHtml';
import {MAX_HELD_BLOCK_COUNT} from '../../../src/importer/shared/limits';
import {readOutline} from '../support/readOutline';
import {buildHtml} from './buildHtml';

const MENU = '<nav><h2>Sections</h2><ul><li><a href="/">Home</a></li></ul></nav>';
const ARTICLE = 'The ferry left the harbor before dawn. '.repeat(6).trim();

function readHtml(body: string): Promise<string[]> {
  return readOutline(importHtml, buildHtml(body));
}

test('drops a menu with its label', async () => {
  expect(await readHtml(`${MENU}<p>Text</p>`)).toEqual(['Text']);
});

test('drops a menu that describes its links', async () => {
  expect(await readHtml(`<nav><a href="/">${ARTICLE} More</a>${ARTICLE}</nav>Text`)).toEqual([
    'Text',
  ]);
});

test('keeps the table cells beside a menu', async () => {
  expect(await readHtml(`<table><tr><td>a<td>${MENU}<td>b</table>`)).toEqual(['a', 'b']);
});

test('keeps the text after a nav element without an end tag', async () => {
  expect(await readHtml('<nav><h1>Title</h1><p>Text</p>')).toEqual(['# Title', 'Text']);
});

test('keeps an article that is wrapped in a navigation role', async () => {
  const body = `<div role="navigation">${MENU}<h1>Title</h1><p>${ARTICLE}</p></div>`;
  expect(await readHtml(body)).toEqual(['# Title', ARTICLE]);
});

test('keeps a word that has a menu role', async () => {
  expect(await readHtml('Open <span role="menu">File</span> now')).toEqual(['Open File now']);
});

test('refuses a menu with a block count past the limit', async () => {
  const body = `<nav>${'<p>a'.repeat(MAX_HELD_BLOCK_COUNT + 1)}</nav>`;
  await expect(readHtml(body)).rejects.toMatchObject({code: 'tooComplex'});
});
