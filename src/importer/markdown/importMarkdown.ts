import {Marked, type MarkedToken} from 'marked';
import {decodeTextChunks, type TextChunk} from '../decodeText';
import type {FormatImporter, ImportContext} from '../formatImporter';
import {parseHtml} from '../html/parseHtml';
import {readSegments} from '../shared/segments';
import {findLastBlock, resumeBlock, resumeNumbering} from './continuation';
import {createFootnoteExtension} from './footnotes';
import {parseFrontMatter} from './frontMatter';
import {LabelIndex} from './LabelIndex';
import {renderer} from './renderer';
import {splitMarkdown} from './splitMarkdown';
import {truncateDataUris} from './truncateDataUris';

async function addParts(segments: TextChunk[], labels: LabelIndex, context: ImportContext) {
  const marked = new Marked({gfm: true, renderer});
  if (labels.hasFootnotes) {
    marked.use(createFootnoteExtension(labels));
  }
  let previousText = '';
  let lastBlock: MarkedToken | undefined;
  for (const {text, progress} of splitMarkdown(segments)) {
    const markdown = labels.formatDefinitions(text) + resumeBlock(text, previousText, lastBlock);
    const tokens = marked.lexer(markdown);
    resumeNumbering(lastBlock, tokens);
    lastBlock = findLastBlock(tokens) ?? lastBlock;
    previousText = text;
    const checkpoint = () => context.checkpoint(progress);
    await checkpoint();
    await parseHtml(marked.parser(tokens), {...context, checkpoint});
    if (context.isFull()) {
      return;
    }
  }
}

export const importMarkdown: FormatImporter = async (bytes, context) => {
  const labels = new LabelIndex();
  const segments: TextChunk[] = [];
  for (const segment of readSegments(truncateDataUris(decodeTextChunks(bytes)))) {
    labels.addDefinitions(segment.text);
    segments.push(segment);
    await context.checkpoint(0);
  }
  // Front matter can span segments even in a short file.
  const head = segments.splice(0, 3);
  const headText = head.map(segment => segment.text).join('');
  const {charCount, title} = parseFrontMatter(headText);
  segments.unshift({text: headText.slice(charCount), progress: 0});
  await addParts(segments, labels, context);
  return {title};
};
