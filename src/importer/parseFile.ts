import {createCheckpoint, type TaskOptions} from '../domain/checkpoint';
import {MAX_FILE_BYTE_COUNT, type FileFormat, type ParsedText} from '../domain/document';
import {CancelledError, ImportError} from '../domain/errors';
import {buildBlocks} from './blockBuilder';
import {detectFormat, isUnlabelled, type InputFile} from './detectFormat';
import {loadImporter} from './loadImporter';
import {NoTextError} from './NoTextError';
import {chooseTitle} from './title';

export interface ParsedFile extends ParsedText {
  /** Null if neither the metadata nor the file name gives one. */
  title: string | null;
  sourceFormat: FileFormat;
}

function toImportError(error: unknown, file: InputFile, format?: FileFormat): ImportError {
  if (error instanceof ImportError && format && error.code === 'noText') {
    return new NoTextError(format);
  }
  if (error instanceof ImportError && error.code !== 'corrupt') {
    return error;
  }
  // Text is only a guess for an unlabelled file, so a failure does not mean that it is damaged.
  return format === 'txt' && isUnlabelled(file)
    ? new ImportError('unsupported', 'Unlabelled bytes are not text', {cause: error})
    : new ImportError('corrupt', `Failed to parse bytes as ${format ?? 'any format'}`, {
        cause: error,
      });
}

/** Turns the bytes of a file into counted blocks. Rejects with `ImportError` or `CancelledError`. */
export async function parseFile(file: InputFile, options?: TaskOptions): Promise<ParsedFile> {
  const {bytes, fileName} = file;
  if (bytes.length > MAX_FILE_BYTE_COUNT) {
    throw new ImportError('tooLarge', `bytes.length ${bytes.length} > ${MAX_FILE_BYTE_COUNT}`);
  }
  const checkpoint = createCheckpoint(options);
  let sourceFormat: FileFormat | undefined;
  try {
    sourceFormat = await detectFormat(file);
    await checkpoint(0);
    const importFormat = loadImporter(sourceFormat);
    const {parsedText, metadataTitle} = await buildBlocks(
      context => importFormat(bytes, context),
      checkpoint,
    );
    if (parsedText.blocks.length === 0) {
      throw new NoTextError(sourceFormat);
    }
    return {...parsedText, title: chooseTitle(metadataTitle, fileName), sourceFormat};
  } catch (error) {
    // A library may wrap the cancellation in an error of its own.
    throw options?.signal?.aborted
      ? new CancelledError()
      : toImportError(error, file, sourceFormat);
  }
}
