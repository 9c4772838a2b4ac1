import {importMarkdown} from '../../../src/importer/markdown/importMarkdown';
import {
  MAX_CONTAINER_DEPTH,
  MAX_TABLE_COLUMN_COUNT,
} from '../../../src/importer/markdown/splitMarkdown';
import {parseFile} from '../../../src/importer/parseFile';
import {readOutline} from '../support/readOutline';
import {buildMarkdown} from './buildMarkdown';

const readMarkdown = (...blocks: string[]) => readOutline(importMarkdown, buildMarkdown(blocks));

/** Returns enough items to span several of the parts in which a document is parsed. */
const createItems = (formatItem: (position: number) => string) =>
  Array.from({length: 1_500}, (_, index) => formatItem(index + 1));

describe('blocks', () => {
  it('reads both heading forms', async () => {
    expect(await readMarkdown('One\n===', '### Three ###')).toEqual(['# One', '### Three']);
  });

  it('drops the attributes of a heading', async () => {
    expect(await readMarkdown('## Setup {#setup}')).toEqual(['## Setup']);
  });

  it('numbers an ordered list from its start', async () => {
    expect(await readMarkdown('3. Rope\n3. Lamp\n   - Oil')).toEqual([
      '- 3. Rope',
      '- 4. Lamp',
      '- Oil',
    ]);
  });

  it('keeps the state of a task', async () => {
    expect(await readMarkdown('- [x] Rope\n- [ ] Lamp')).toEqual(['- ☑ Rope', '- ☐ Lamp']);
  });

  it('reads a table row by row', async () => {
    expect(await readMarkdown('| A | B |\n|---|--:|\n| 1 | 2 |')).toEqual(['A · B', '1 · 2']);
  });

  it('keeps code line by line', async () => {
    expect(await readMarkdown('```js\n# a *b*\n<c>\n```')).toEqual(['# a *b*', '<c>']);
  });

  it('labels an alert', async () => {
    expect(await readMarkdown('> [!NOTE]\n> Bring rope.')).toEqual(['Note: Bring rope.']);
  });

  it('drops the fences of a container', async () => {
    expect(await readMarkdown('::: tip\nBring rope.\n:::')).toEqual(['Bring rope.']);
  });

  it('reads HTML without comments and scripts', async () => {
    const outline = await readMarkdown('<h2>Title</h2>', '<!-- a\n\nb -->', '<script>c()</script>');
    expect(outline).toEqual(['## Title']);
  });

  it('moves no footnote into its sentence', async () => {
    const outline = await readMarkdown('Rope![^a] Lamp[^b].', '[^a]: Hemp.\n[^b]: Brass.');
    expect(outline).toEqual(['Rope! Lamp.', 'Hemp.', 'Brass.']);
  });
});

describe('inline markup', () => {
  it.each([
    ['emphasis', 'un**believ**able *and* ~~old~~ `a*b`', 'unbelievable and old a*b'],
    ['a link', 'See [the map](https://example.com "Map").', 'See the map.'],
    ['an image', 'A ![badge](a.png) boat', 'A boat'],
    ['entities and escapes', 'Fish &amp; chips \\*now\\* &#233;', 'Fish & chips *now* é'],
    ['a soft line break', 'One\nline', 'One line'],
    ['a soft line break in Chinese', '第一行，\n第二行。', '第一行，第二行。'],
    ['strong Chinese text that ends with punctuation', '**重点：**内容', '重点：内容'],
    ['raised and lowered numbers', '10<sup>3</sup> H~2~O', '10³ H₂O'],
    ['an unknown tag', 'Use List<String> or <title> here', 'Use List<String> or <title> here'],
    ['brackets without a definition', 'a[0] and [^x]', 'a[0] and [^x]'],
  ])('reads %s', async (_, source, expected) => {
    expect(await readMarkdown(source)).toEqual([expected]);
  });
});

describe('front matter', () => {
  it.each(['---\ntitle: "The ferry"\ndraft: true\n---', '+++\ntitle = "The ferry"\n+++'])(
    'takes only the title from %j',
    async frontMatter => {
      const bytes = buildMarkdown([frontMatter, 'Text.']);
      const parsedFile = await parseFile({bytes, fileName: 'a.md', mimeType: null});
      expect(parsedFile).toMatchObject({title: 'The ferry', blocks: [{text: 'Text.'}]});
    },
  );

  it('keeps text between two thematic breaks', async () => {
    expect(await readMarkdown('---', 'First.', '---', 'Second.')).toEqual(['First.', 'Second.']);
  });
});

describe('a long document', () => {
  it('resolves a link that is defined at the end', async () => {
    const filler = createItems(position => `Paragraph ${position}.`);
    const outline = await readMarkdown('See [the map][Map].', ...filler, '[map]: /map');
    expect(outline).toEqual(['See the map.', ...filler]);
  });

  it('keeps a long code block literal', async () => {
    const lines = createItems(position => `# line *${position}*`);
    expect(await readMarkdown('```', ...lines, '```', '# End')).toEqual([...lines, '# End']);
  });

  it('drops all of a long comment', async () => {
    expect(await readMarkdown('<!--', ...createItems(String), '-->', 'End.')).toEqual(['End.']);
  });

  it('counts through a long list that repeats one number', async () => {
    const outline = await readMarkdown(createItems(() => '1. Item').join('\n'));
    expect(outline).toEqual(createItems(position => `- ${position}. Item`));
  });

  it('keeps the items of a long nested list', async () => {
    const outline = await readMarkdown(`- Top\n${createItems(() => '    - *Item*').join('\n')}`);
    expect(outline).toEqual(['- Top', ...createItems(() => '- Item')]);
  });

  it('keeps the rows of a long table', async () => {
    const outline = await readMarkdown(`A|B\n-|-\n${createItems(() => 'a|b').join('\n')}`);
    expect(outline).toEqual(['A · B', ...createItems(() => 'a · b')]);
  });

  it('reads a long indented HTML block as HTML', async () => {
    const outline = await readMarkdown(
      `<div>\n${createItems(() => '    <p>a</p>').join('\n')}\n</div>`,
    );
    expect(outline).toEqual(createItems(() => 'a'));
  });

  it('drops a large embedded image', async () => {
    const image = `![](data:image/png;base64,${'iVBO'.repeat(30_000)})`;
    expect(await readMarkdown(`Before ${image} after.`)).toEqual(['Before after.']);
  });

  it('keeps every word of deeply nested emphasis', async () => {
    const outline = await readMarkdown('*a **a '.repeat(3_000) + 'a** a* '.repeat(3_000));
    expect(outline.join('').match(/a/g)).toHaveLength(12_000);
  });
});

describe('limits', () => {
  it('reads quotes nested to the limit', async () => {
    expect(await readMarkdown(`${'>'.repeat(MAX_CONTAINER_DEPTH)} Deep.`)).toEqual(['Deep.']);
  });

  it.each(['>', '- ', '1. '])('refuses "%s" nested past the limit', async marker => {
    const source = `${marker.repeat(MAX_CONTAINER_DEPTH + 1)}Deep.`;
    await expect(readMarkdown(source)).rejects.toMatchObject({code: 'tooComplex'});
  });

  it('does not count a long thematic break as nesting', async () => {
    expect(await readMarkdown('- '.repeat(MAX_CONTAINER_DEPTH + 1), 'Text.')).toEqual(['Text.']);
  });

  it('refuses a table with too many columns', async () => {
    const columnCount = MAX_TABLE_COLUMN_COUNT + 1;
    const source = `${'a|'.repeat(columnCount)}\n${'-|'.repeat(columnCount)}`;
    await expect(readMarkdown(source)).rejects.toMatchObject({code: 'tooComplex'});
  });

  it('rejects binary data as corrupt', async () => {
    const bytes = Uint8Array.from({length: 1_000}, (_, index) => index * 37);
    await expect(readOutline(importMarkdown, bytes)).rejects.toMatchObject({code: 'corrupt'});
  });
});

it('drops the attributes of a bracketed span', async () => {
  expect(await readMarkdown('[]{#start}The [ferry]{.smallcaps} left.')).toEqual([
    'The ferry left.',
  ]);
});
