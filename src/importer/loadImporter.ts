import type {FileFormat} from '../domain/document';
import type {FormatImporter} from './formatImporter';

/** Evaluates the importer and its libraries on first use, so that none runs at launch. */
export function loadImporter(format: FileFormat): FormatImporter {
  switch (format) {
    case 'pdf':
      return (require('./pdf/importPdf') as typeof import('./pdf/importPdf')).importPdf;
    case 'txt':
      return (require('./txt/importTxt') as typeof import('./txt/importTxt')).importTxt;
    case 'html':
      return (require('./html/importHtml') as typeof import('./html/importHtml')).importHtml;
    default:
      throw new Error(`No importer for format ${format}`);
  }
}
