import type {FileFormat} from '../../domain/document';

/** `npm run check:native` verifies that AndroidManifest.xml and Info.plist declare these types. */
const DOCUMENT_TYPES: Record<FileFormat, {mimeTypes: string[]; utis: string[]}> = {
  pdf: {mimeTypes: ['application/pdf'], utis: ['com.adobe.pdf']},
  epub: {mimeTypes: ['application/epub+zip'], utis: ['org.idpf.epub-container']},
  docx: {
    mimeTypes: ['application/vnd.openxmlformats-officedocument.wordprocessingml.document'],
    utis: ['org.openxmlformats.wordprocessingml.document'],
  },
  txt: {mimeTypes: ['text/plain'], utis: ['public.plain-text']},
  md: {mimeTypes: ['text/markdown', 'text/x-markdown'], utis: ['net.daringfireball.markdown']},
  rtf: {mimeTypes: ['application/rtf', 'text/rtf'], utis: ['public.rtf']},
  html: {mimeTypes: ['text/html', 'application/xhtml+xml'], utis: ['public.html', 'public.xhtml']},
};

export const ANDROID_MIME_TYPES = [
  ...Object.values(DOCUMENT_TYPES).flatMap(type => type.mimeTypes),
  // Providers report this for an extension that the system does not know, often .md and .epub.
  'application/octet-stream',
];

export const IOS_UTIS = Object.values(DOCUMENT_TYPES).flatMap(type => type.utis);
