import type {Checkpoint} from '../domain/checkpoint';
import {getListNumber} from '../domain/listNumber';
import {splitEmphasis} from '../domain/text/emphasis';
import {buildMarkerHtml} from './blockMarker';
import type {PrintBlock} from './printBlocks';

/** The renderer's WebView runs scripts and can reach the network. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; font-src data:";
const MARKUP_CHARACTER = /[&<>]/;
const BULLET = '• ';

export interface ChunkOptions {
  styleSheet: string;
  bionicIntensity: number;
  /** Null for every chunk but the first. */
  title: string | null;
  /** The height in points that the previous chunk occupies on this chunk's first page. */
  topOffset: number;
}

/** For element content only: document text never goes into an attribute. */
function escapeText(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

function buildTextHtml(text: string, intensity: number): string {
  const runs = splitEmphasis(text, intensity);
  const escapedRuns = MARKUP_CHARACTER.test(text) ? runs.map(escapeText) : runs;
  return escapedRuns.map((run, index) => (index % 2 === 0 ? run : `<b>${run}</b>`)).join('');
}

function buildBlockHtml(
  {kind, text, headingLevel}: PrintBlock,
  index: number,
  intensity: number,
): string {
  if (kind === 'listItem') {
    const listNumber = getListNumber(text);
    const label = `<span class="label">${buildTextHtml(listNumber || BULLET, intensity)}</span>`;
    const itemHtml = buildTextHtml(text.slice(listNumber.length), intensity);
    return `<p class="item" dir="auto">${label}${itemHtml}</p>`;
  }
  const textHtml = buildTextHtml(text, intensity);
  return kind === 'heading'
    ? `<h${headingLevel} dir="auto">${buildMarkerHtml(index)}${textHtml}</h${headingLevel}>`
    : `<p dir="auto">${textHtml}</p>`;
}

/** Marks each heading, for the outline, and the end of the text, for the next chunk's `topOffset`. */
export async function buildChunkHtml(
  blocks: PrintBlock[],
  {styleSheet, bionicIntensity, title, topOffset}: ChunkOptions,
  checkpoint: Checkpoint,
): Promise<string> {
  const parts = [
    '<!doctype html><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
    `<style>${styleSheet}</style>`,
  ];
  if (topOffset > 0) {
    parts.push(`<div class="offset" style="height: ${topOffset}pt"></div>`);
  }
  if (title !== null) {
    parts.push(`<header dir="auto">${buildTextHtml(title, bionicIntensity)}</header>`);
  }
  for (const [index, block] of blocks.entries()) {
    parts.push(buildBlockHtml(block, index, bionicIntensity));
    await checkpoint(index / blocks.length);
  }
  return parts.join('') + buildMarkerHtml(blocks.length);
}
