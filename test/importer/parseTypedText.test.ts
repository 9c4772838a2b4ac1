import fc from 'fast-check';
import {MAX_BLOCK_CHAR_COUNT} from '../../src/domain/document';
import {CancelledError} from '../../src/domain/errors';
import {parseTypedText} from '../../src/importer/parseTypedText';
import {arbitraryText} from '../domain/text/arbitraryText';
import {expectValidText} from './support/expectValidText';

test('splits text into counted blocks', async () => {
  expect(await parseTypedText('Reading quickly helps.\n\nIt does.')).toMatchObject({
    blocks: [{text: 'Reading quickly helps.'}, {text: 'It does.', firstWordIndex: 3}],
    wordCount: 5,
  });
});

test('rejects invisible text as noText', async () => {
  await expect(parseTypedText('\u200b\n')).rejects.toMatchObject({
    code: 'noText',
    sourceFormat: 'typed',
  });
});

test('stops when the signal is aborted', async () => {
  await expect(parseTypedText('text', {signal: {aborted: true}})).rejects.toThrow(CancelledError);
});

test('any Unicode text gives valid blocks', async () => {
  const property = fc.asyncProperty(arbitraryText, async text => {
    expectValidText(await parseTypedText(`${text}\nend`));
  });
  await fc.assert(property, {seed: 1, numRuns: 1000});
});

test('any Unicode line longer than a block gives valid blocks', async () => {
  const property = fc.asyncProperty(arbitraryText, async text => {
    const line = text.replace(/[\n\r]/g, '').repeat(500);
    expectValidText(await parseTypedText(`${line}end`));
  });
  await fc.assert(property, {seed: 1, numRuns: 100});
});

test('one word of 2,000,000 characters imports whole', async () => {
  const {blocks, charCount, notices} = await parseTypedText('a'.repeat(2_000_000));
  expect([blocks.length, charCount, notices.isTruncated]).toEqual([
    2_000_000 / MAX_BLOCK_CHAR_COUNT,
    2_000_000,
    false,
  ]);
});

test('a million one-character lines import whole', async () => {
  const {wordCount, notices} = await parseTypedText('a\n'.repeat(1_000_000));
  expect([wordCount, notices.isTruncated]).toEqual([1_000_000, false]);
});
