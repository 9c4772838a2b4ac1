import {parsePlainText} from '../../../src/importer/txt/parsePlainText';
import {readOutline} from '../support/readOutline';
import {wrapText} from './buildTxt';

const HARBOR =
  'The ferry left the harbor before dawn, and nobody on the deck said a word until the lights of ' +
  'the town had gone. Then the cook brought coffee for everyone, and the captain told us about ' +
  'the winter in which the whole bay had frozen over.';
const ISLAND =
  'On the island we found a house with a green door and a garden that had not been weeded for ' +
  'years. We carried the boxes up the path one at a time, and by noon the kitchen was almost ' +
  'ready for a meal.';

function readText(text: string): Promise<string[]> {
  return readOutline(async (_, context) => {
    await parsePlainText(text, context);
    return {};
  }, new Uint8Array());
}

describe('paragraphs', () => {
  it.each([40, 60, 72, 100])('joins lines wrapped at %d columns', async width => {
    const text = `${wrapText(HARBOR, width)}\n\n${wrapText(ISLAND, width)}`;
    expect(await readText(text)).toEqual([HARBOR, ISLAND]);
  });

  it.each(['\r\n', '\r', '\u0085', '\u2028'])('accepts the line ending %j', async lineEnding => {
    const text = `${wrapText(HARBOR, 72)}\n\n${wrapText(ISLAND, 72)}`;
    expect(await readText(text.replace(/\n/g, lineEnding))).toEqual([HARBOR, ISLAND]);
  });

  it('ends a wrapped paragraph at a short line', async () => {
    const text = `${wrapText(HARBOR, 72)}\n${wrapText(ISLAND, 72)}`;
    expect(await readText(text)).toEqual([HARBOR, ISLAND]);
  });

  it('starts a paragraph at an indent after a full line', async () => {
    const text = `${wrapText(HARBOR, 64)}\n    ${wrapText(ISLAND, 60)}`;
    expect(await readText(text)).toEqual([HARBOR, ISLAND]);
  });

  it('joins double-spaced lines', async () => {
    const paragraphs = Array<string>(100).fill(HARBOR);
    const text = paragraphs.map(paragraph => wrapText(paragraph, 72)).join('\n\n');
    expect(await readText(text.replace(/\n/g, '\n\n'))).toEqual(paragraphs);
  });

  it('keeps one-line paragraphs between blank lines', async () => {
    const lines = Array<string>(30).fill(
      'The ferry left the harbor before dawn, as it always did.',
    );
    expect(await readText(lines.join('\n\n'))).toEqual(lines);
  });

  it('keeps one paragraph per line', async () => {
    const lines = [
      HARBOR,
      '"Is it far?" she asked, looking out over the gray water.',
      'No.',
      ISLAND,
    ];
    expect(await readText(lines.join('\n'))).toEqual(lines);
  });

  it('keeps the lines of verse between wrapped paragraphs', async () => {
    const verse = [
      'The tide comes in across the sand',
      'and takes the day away,',
      'and we go home',
    ];
    const text = [wrapText(HARBOR, 72), verse.join('\n'), wrapText(ISLAND, 72)].join('\n\n');
    expect(await readText(text)).toEqual([HARBOR, ...verse, ISLAND]);
  });

  it('keeps the lines of a short note', async () => {
    expect(await readText('milk\neggs\nbread')).toEqual(['milk', 'eggs', 'bread']);
  });

  it('joins wrapped Chinese lines without a space', async () => {
    const text =
      '今天早上我们在学校的图书馆里读了很多有趣的书，下午一起去公园散步'.repeat(4) + '。';
    expect(await readText(text.replace(/.{35}/g, '$&\n'))).toEqual([text]);
  });

  it('keeps a compound that is wrapped at its hyphen', async () => {
    const text = 'On the far side of the island, under the pines, stands a well-\nknown inn.';
    expect(await readText(text)).toEqual([text.replace('\n', '')]);
  });

  it('rejoins the words of a hyphenated text', async () => {
    const text = [
      'The ferry left the harbor before dawn, and nobody on the deck remem-',
      'bered to say a word until the lights of the little town had disap-',
      'peared. Then the cook brought coffee for everyone, and the old cap-',
      'tain told a story.',
    ].join('\n');
    expect(await readText(text)).toEqual([text.replace(/-\n/g, '')]);
  });

  it('keeps the space before a Chinese word in English text', async () => {
    const text = 'The sign above the door of the little shop by the harbor said only\n书店 in red.';
    expect(await readText(text)).toEqual([text.replace('\n', ' ')]);
  });

  it('drops terminal color codes', async () => {
    expect(await readText('\x1b[1;32mReady\x1b[0m now')).toEqual(['Ready now']);
  });

  it('keeps the space after a suspended hyphen', async () => {
    const text = 'Auf der anderen Seite der Insel liegt der alte steinerne Ein-\nund Ausgang.';
    expect(await readText(text)).toEqual([text.replace('\n', ' ')]);
  });
});

describe('headings', () => {
  it.each([
    'Chapter 12',
    'CHAPTER IV. The Island',
    'Chapter Twenty-One',
    'Capítulo primero',
    'Chapitre 3 : Le départ',
    'Drittes Kapitel',
    '4. kapitulua',
    '第十二章 海上的早晨',
    '第三条',
    'Глава 2',
    'Epilogue',
    'XIV.',
    'THE GREEN DOOR',
    '2.1 Scope of the work',
  ])('finds "%s"', async title => {
    expect(await readText(`${HARBOR}\n\n${title}\n\n${ISLAND}`)).toEqual([
      HARBOR,
      `## ${title}`,
      ISLAND,
    ]);
  });

  it.each([
    'Chapter 3 explains why.',
    'Part of me stayed',
    'Act civil',
    'STOP THE BOAT!',
    '第三条路很长',
    '第二章写得很好，我很喜欢。',
  ])('reads "%s" as a paragraph', async text => {
    expect(await readText(`${HARBOR}\n\n${text}\n\n${ISLAND}`)).toEqual([HARBOR, text, ISLAND]);
  });

  it.each(['Reading quickly helps', 'BUY MILK', 'Chapter 1'])(
    'reads the one-line note "%s" as a paragraph',
    async text => {
      expect(await readText(text)).toEqual([text]);
    },
  );

  it('ranks a part above a chapter', async () => {
    const outline = await readText(`Part One\n\nChapter 1\n\n${HARBOR}`);
    expect(outline).toEqual(['# Part One', '## Chapter 1', HARBOR]);
  });

  it('finds an underlined title and drops the rule', async () => {
    expect(await readText(`The ferry\n=========\n${HARBOR}`)).toEqual(['# The ferry', HARBOR]);
  });

  it('finds a title that extra blank lines set off', async () => {
    const outline = await readText(`${HARBOR}\n\n\n\nThe green door\n\n${ISLAND}`);
    expect(outline).toEqual([HARBOR, '## The green door', ISLAND]);
  });

  it('finds a bare chapter number above its title', async () => {
    const outline = await readText(`${HARBOR}\n\n\n7\n\nThe Green Door\n\n${ISLAND}`);
    expect(outline).toEqual([HARBOR, '## 7', '## The Green Door', ISLAND]);
  });

  it('finds a wrapped title in capitals below a numeral', async () => {
    const title = HARBOR.slice(0, 100).toUpperCase();
    const text = ['IV', title, ISLAND].map(paragraph => wrapText(paragraph, 72)).join('\n\n');
    expect(await readText(text)).toEqual(['## IV', `## ${title}`, ISLAND]);
  });

  it('makes no headings of consecutive titles with numerals', async () => {
    const paragraphs = ['I THE FERRY', 'II THE ISLAND', HARBOR];
    expect(await readText(paragraphs.join('\n\n'))).toEqual(paragraphs);
  });

  it('makes no headings of a table of contents', async () => {
    const outline = await readText(`Chapter 1\nChapter 2\n\nChapter 1\n\n${HARBOR}`);
    expect(outline).toEqual(['Chapter 1', 'Chapter 2', '## Chapter 1', HARBOR]);
  });
});

describe('list items', () => {
  it.each(['-', '*', '+', '•', '\uf0b7'])('drops the bullet %s', async bullet => {
    expect(await readText(`${bullet} rope\n${bullet} lamp`)).toEqual(['- rope', '- lamp']);
  });

  it('keeps numbers', async () => {
    expect(await readText('1. Rope\n\n2. Lamp\n\nb) Oil')).toEqual([
      '- 1. Rope',
      '- 2. Lamp',
      '- b) Oil',
    ]);
  });

  it('joins the indented lines of an item', async () => {
    const text = `- ${wrapText(HARBOR, 72, '  ').trimStart()}\n- lamp`;
    expect(await readText(text)).toEqual([`- ${HARBOR}`, '- lamp']);
  });

  it.each(['—Buenos días.', '– Bonjour.', '-Hola.', '* * *'])(
    'reads "%s" as a paragraph',
    async text => {
      expect(await readText(text)).toEqual([text]);
    },
  );

  it('ignores a number that wrapping put at the start of a line', async () => {
    const lines = [
      'The rules for boats that leave the harbor at night are printed in full',
      'in the blue book, and the part that matters to us here begins on page',
      '12. It says that every boat must carry two lamps.',
    ];
    expect(await readText(lines.join('\n'))).toEqual([lines.join(' ')]);
  });
});
