import type {FileFormat} from '../domain/document';
import type {FormatImporter} from './formatImporter';

/** Evaluates the importer and its libraries on first use, so that none runs at launch. */
export function loadImporter(format: FileFormat): FormatImporter {
  switch (format) {
    case 'pdf':
      return (require('./pdf/importPdf') as typeof import('./pdf/importPdf')).importPdf;
    case 'epub':
      return (require('./epub/importEpub') as typeof import('./epub/importEpub')).importEpub;
    case 'docx':
      return (require('./docx/importDocx') as typeof import('./docx/importDocx')).importDocx;
    case 'txt':
      return (require('./txt/importTxt') as typeof import('./txt/importTxt')).importTxt;
    case 'md':
      return (require('./markdown/importMarkdown') as typeof import('./markdown/importMarkdown'))
        .importMarkdown;
    case 'rtf':
      return (require('./rtf/importRtf') as typeof import('./rtf/importRtf')).importRtf;
    case 'html':
      return (require('./html/importHtml') as typeof import('./html/importHtml')).importHtml;
  }
}
