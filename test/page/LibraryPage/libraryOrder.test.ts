import {filterByTitle, sortByActivity} from '../../../src/page/LibraryPage/domain/libraryOrder';

test('documents sort by last opening, else by creation, newest first', () => {
  const documents = [
    {id: 'opened long ago', createdAt: '2027-01-01', lastOpenedAt: '2027-01-02'},
    {id: 'never opened', createdAt: '2027-01-03', lastOpenedAt: null},
    {id: 'just opened', createdAt: '2026-01-01', lastOpenedAt: '2027-01-04'},
  ];
  const ids = sortByActivity(documents).map(document => document.id);
  expect(ids).toEqual(['just opened', 'never opened', 'opened long ago']);
});

test.each([
  ['ignores case and accents', 'CAFE', ['Le Café (2e éd.)']],
  ['takes words in any order', 'notes biology', ['Biology notes']],
  ['treats the query as plain text', '(2e', ['Le Café (2e éd.)']],
  ['finds Chinese inside a title', '游记', ['西游记']],
])('search %s', (_name, query, expectedTitles) => {
  const documents = ['Le Café (2e éd.)', 'Biology notes', '西游记'].map(title => ({title}));
  expect(filterByTitle(documents, query).map(document => document.title)).toEqual(expectedTitles);
});
