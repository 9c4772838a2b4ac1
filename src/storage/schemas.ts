import * as v from 'valibot';
import {BLOCK_KINDS, SOURCE_FORMATS} from '../domain/document';

const nullableString = v.nullable(v.string());
const nullableNumber = v.nullable(v.number());
const timestamp = v.pipe(v.string(), v.isoTimestamp());
const location = {blockIndex: v.number(), firstWordIndex: v.number()};

export const documentSchema = v.object({
  id: v.string(),
  title: v.string(),
  sourceFormat: v.picklist(SOURCE_FORMATS),
  originalFileName: nullableString,
  wordCount: v.number(),
  charCount: v.number(),
  createdAt: timestamp,
  updatedAt: timestamp,
  lastOpenedAt: v.nullable(timestamp),
  status: v.literal('ready'),
  errorCode: nullableString,
  notices: v.object({
    isTruncated: v.boolean(),
    textlessPageCount: v.number(),
    missingChapterCount: v.number(),
  }),
  sourceHash: nullableString,
  sourceFileName: v.string(),
  revision: v.string(),
});

export const positionSchema = v.object({
  documentId: v.string(),
  blockIndex: v.number(),
  wordIndex: v.number(),
  progress: v.number(),
  updatedAt: timestamp,
});

export const bookmarksSchema = v.array(v.object({wordIndex: v.number(), createdAt: timestamp}));

export const contentIndexSchema = v.object({
  blockCount: v.number(),
  wordCount: v.number(),
  totalDurationFactor: v.number(),
  chunks: v.array(v.object(location)),
  outlinePartCount: v.number(),
});

/** Each block is [kind, text, firstWordIndex, durationOffset, headingLevel, pageNumber]. */
export const chunkSchema = v.array(
  v.tuple([
    v.picklist(BLOCK_KINDS),
    v.string(),
    v.number(),
    v.number(),
    nullableNumber,
    nullableNumber,
  ]),
);

export const outlinePartSchema = v.object({
  headings: v.array(v.object({...location, level: v.number(), title: v.string()})),
  pages: v.array(v.object({...location, pageNumber: v.number()})),
});

export const draftSchema = v.object({
  documentId: v.string(),
  title: v.string(),
  partCount: v.number(),
});

export type StoredChunk = v.InferOutput<typeof chunkSchema>;
export type StoredContentIndex = v.InferOutput<typeof contentIndexSchema>;
