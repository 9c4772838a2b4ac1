import {chooseTitle} from '../../src/importer/title';

test.each(['Emma', 'Untitled Poems', '1984', '红楼梦', 'Learning Node.js'])(
  'prefers the metadata title %s',
  title => {
    expect(chooseTitle(title, 'scan.pdf')).toBe(title);
  },
);

test.each([
  undefined,
  ' ',
  '---',
  'Untitled',
  'untitled document 2',
  'Sans titre',
  'Document1',
  'Microsoft Word - draft',
  'thesis.dvi',
  'about:blank',
  'urn:uuid:123e4567-e89b-12d3-a456-426614174000',
])('replaces the metadata title %j with the file name', title => {
  expect(chooseTitle(title, 'My notes.PDF')).toBe('My notes');
});

test.each([
  ['a.b.txt', 'a.b'],
  ['Report 1.2', 'Report 1.2'],
  ['README', 'README'],
])('the file name %s gives the title %s', (fileName, expectedTitle) => {
  expect(chooseTitle(undefined, fileName)).toBe(expectedTitle);
});

test.each([null, '.txt'])('the file name %j gives no title', fileName => {
  expect(chooseTitle(undefined, fileName)).toBeNull();
});

test('normalizes the title to one NFC line', () => {
  expect(chooseTitle(' Cafe\u0301\n notes ', null)).toBe('Café notes');
});

test('cuts the title to 200 code units between two characters', () => {
  expect(chooseTitle(`a${'😀'.repeat(150)}`, null)).toBe(`a${'😀'.repeat(99)}`);
});
