import {createCheckpoint} from '../../src/domain/checkpoint';
import {buildChunkHtml} from '../../src/exporter/buildChunkHtml';
import {createBlocks} from './support/printFixtures';

function buildHtml(lines, options = {}) {
  const defaults = {styleSheet: '', bionicIntensity: 50, title: null, topOffset: 0};
  return buildChunkHtml(createBlocks(lines), {...defaults, ...options}, createCheckpoint());
}

test('prefixes follow the intensity', async () => {
  expect(await buildHtml(['Reading quickly'], {bionicIntensity: 60})).toContain(
    '<b>Rea</b>ding <b>qui</b>ckly',
  );
});

test('intensity 0 emphasizes nothing', async () => {
  expect(await buildHtml(['Reading quickly'], {bionicIntensity: 0})).not.toContain('<b>');
});

test.each(['', '# ', '- '])('markup in a block that starts with "%s" is escaped', async marker => {
  expect(await buildHtml([`${marker}<i>&lt;`], {bionicIntensity: 0})).toContain(
    '&lt;i&gt;&amp;lt;',
  );
});

test('emphasis does not split an escaped character', async () => {
  expect(await buildHtml(['R&D'], {bionicIntensity: 100})).toContain('<b>R</b>&amp;D');
});

test('markup in the title is escaped', async () => {
  expect(await buildHtml(['Text'], {title: '</header><script>'})).not.toContain('<script');
});

test('the page allows no script and no network', async () => {
  expect(await buildHtml(['Text'])).toContain(
    `content="default-src 'none'; style-src 'unsafe-inline'; font-src data:"`,
  );
});

test.each([
  ['an unordered item', '- Milk', '• </span>Milk'],
  ['an ordered item', '- 12. Milk', '12. </span>Milk'],
])('%s has one hanging label', async (_, line, expectedHtml) => {
  expect(await buildHtml([line], {bionicIntensity: 0})).toContain(`"label">${expectedHtml}`);
});
