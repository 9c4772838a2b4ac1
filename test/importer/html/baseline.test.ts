import {importHtml} from '../../../src/importer/html/importHtml';
import {readOutline} from '../support/readOutline';
import {buildHtml} from './buildHtml';

test.each([
  ['font-size: 0.58em; position: relative; top: -0.33em', '10³'],
  ['font-size: 0.58em; position: relative; top: 0.33em', '10₃'],
  ['font-size: 70%; vertical-align: top', '10³'],
  ['font-size: .7em; vertical-align: -0.3em', '10₃'],
  ['font-size: 0.58em; position: relative; margin-top: -0.33em', '103'],
  ['font-size: 150%; vertical-align: top', '103'],
])('reads a digit with the style "%s" as %s', async (style, expectedText) => {
  const html = buildHtml(`10<span style="${style}">3</span>`);
  expect(await readOutline(importHtml, html)).toEqual([expectedText]);
});

test("separates the label of a LibreOffice footnote from the note's text", async () => {
  const html = buildHtml('<p><a class="sdfootnotesym" href="#anchor">1</a>Note</p>');
  expect(await readOutline(importHtml, html)).toEqual(['1 Note']);
});
