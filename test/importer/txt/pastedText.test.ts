import {parseTypedText} from '../../../src/importer/parseTypedText';

async function readLines(lines: string[]): Promise<string[]> {
  const {blocks} = await parseTypedText(lines.join('\n'));
  return blocks.map(block => block.text);
}

test('joins the quoted lines of a mail within each quotation level', async () => {
  const lines = [
    '> I would rather meet on Thursday, because on Wednesday half of the team',
    '> is still travelling back from the conference and has no time to prepare',
    '> > which of the two days suits you best?',
    '>',
    'Agreed.',
  ];
  expect(await readLines(lines)).toEqual([lines[0] + lines[1]!.slice(1), lines[2], 'Agreed.']);
});

test('keeps the messages of a chat apart', async () => {
  const lines = [
    'ana: did anyone look at the failing build from last night, the one on the branch',
    'bob: yes, it is the cache again. I cleared it and started the job a minute ago',
    'ana: thanks',
  ];
  expect(await readLines(lines)).toEqual(lines);
});

test('keeps the long lower-case entries of a note apart', async () => {
  const lines = [
    'call the dentist about moving the appointment to next week',
    'buy milk, eggs, flour and something for the dinner on Saturday',
    'ask whether the report has to be finished before Friday',
  ];
  expect(await readLines(lines)).toEqual(lines);
});

test('joins the uneven lines of a narrow column', async () => {
  const lines = [
    'Reading on small screens has been studied for',
    'more than two decades, and the results are',
    'mixed. Some authors say that the memory',
    'of texts falls as lines get shorter, while others do',
    'not ask about memory. A third group could',
    'find no difference at all.',
  ];
  expect(await readLines(lines)).toEqual([lines.join(' ')]);
});

test('keeps the lower-case lines of a poem apart', async () => {
  const lines = [
    'I walked along the river when the day was done,',
    'and watched the herons in the sun;',
    'the water ran as quiet as a thought at night,',
    'and all the windows filled with light.',
  ];
  expect(await readLines(lines)).toEqual(lines);
});

test('joins a column in which some lines are already merged', async () => {
  const lines = [
    'The ferry left the harbor before dawn, and nobody on the deck said',
    'a word until the lights of the town had gone. Then the cook brought coffee for everyone, and the captain told us about the winter',
    'in which the whole bay had frozen over. On the island we found a',
    'house with a green door and a garden that had not been weeded for',
    'years.',
  ];
  expect(await readLines(lines)).toEqual([lines.join(' ')]);
});
