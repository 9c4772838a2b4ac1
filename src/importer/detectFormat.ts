import type {FileFormat} from '../domain/document';
import {ImportError} from '../domain/errors';
import {splitFileName} from './fileName';
import {detectSignature, hasEncryptedPackage} from './signature';

export interface InputFile {
  bytes: Uint8Array;
  fileName: string | null;
  mimeType: string | null;
}

const FORMAT_LABELS: {format: FileFormat; extensions: string[]; mimeTypes: string[]}[] = [
  {format: 'pdf', extensions: ['pdf'], mimeTypes: ['application/pdf', 'application/x-pdf']},
  {format: 'epub', extensions: ['epub'], mimeTypes: ['application/epub+zip']},
  {
    format: 'docx',
    extensions: ['docx'],
    mimeTypes: ['application/vnd.openxmlformats-officedocument.wordprocessingml.document'],
  },
  {format: 'txt', extensions: ['txt', 'text'], mimeTypes: ['text/plain']},
  {
    format: 'md',
    extensions: ['md', 'markdown', 'mdown', 'mkd'],
    mimeTypes: ['text/markdown', 'text/x-markdown'],
  },
  {
    format: 'rtf',
    extensions: ['rtf'],
    mimeTypes: ['application/rtf', 'application/x-rtf', 'text/rtf'],
  },
  {
    format: 'html',
    extensions: ['html', 'htm', 'xhtml'],
    mimeTypes: ['text/html', 'application/xhtml+xml'],
  },
];
const GENERIC_MIME_TYPES = ['', '*/*', 'text/*', 'application/*', 'application/octet-stream'];

function getLabels(file: InputFile): {extension: string; mimeType: string} {
  return {
    extension: splitFileName(file.fileName ?? '').extension ?? '',
    mimeType: (file.mimeType ?? '').replace(/;.*/, '').trim().toLowerCase(),
  };
}

/** Returns the format that the extension names, else the one that the MIME type names. */
function getClaimedFormat(file: InputFile): FileFormat | undefined {
  const {extension, mimeType} = getLabels(file);
  const labels =
    FORMAT_LABELS.find(({extensions}) => extensions.includes(extension)) ??
    FORMAT_LABELS.find(({mimeTypes}) => mimeTypes.includes(mimeType));
  return labels?.format;
}

/** True if neither the name nor the MIME type says anything about the content. */
export function isUnlabelled(file: InputFile): boolean {
  const {extension, mimeType} = getLabels(file);
  return extension === '' && GENERIC_MIME_TYPES.includes(mimeType);
}

async function findFormat(file: InputFile): Promise<FileFormat | null> {
  const claimedFormat = getClaimedFormat(file);
  const signature = detectSignature(file.bytes);
  switch (signature) {
    case 'pdf':
    case 'rtf':
      return signature;
    case 'zip':
      return (
        require('./archive/detectArchiveFormat') as typeof import('./archive/detectArchiveFormat')
      ).detectArchiveFormat(file.bytes);
    case 'ole':
      if (hasEncryptedPackage(file.bytes)) {
        throw new ImportError('protected', 'OLE container holds an EncryptedPackage stream');
      }
      return null;
    case 'html':
      // Plain text and Markdown may well begin with a tag, so their labels win.
      return claimedFormat === 'txt' || claimedFormat === 'md' ? claimedFormat : 'html';
    case null:
      return claimedFormat ?? (isUnlabelled(file) ? 'txt' : null);
  }
}

/** Decides by signature, then extension, then MIME type. Throws `ImportError` if no format fits. */
export async function detectFormat(file: InputFile): Promise<FileFormat> {
  const format = await findFormat(file);
  if (format) {
    return format;
  }
  const claimedFormat = getClaimedFormat(file);
  throw claimedFormat
    ? new ImportError('corrupt', `bytes do not match claimedFormat ${claimedFormat}`)
    : new ImportError('unsupported', 'Signature, extension and mimeType name no supported format');
}
