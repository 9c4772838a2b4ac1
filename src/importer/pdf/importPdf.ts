import {ImportError} from '../../domain/errors';
import type {FormatImporter} from '../formatImporter';
import {withPdfDocument} from './pdfjs/withPdfDocument';

export const importPdf: FormatImporter = async (bytes, context) => {
  try {
    return await withPdfDocument(bytes, async document => {
      const {info} = await document.getMetadata();
      if ('EncryptFilterName' in info && info.EncryptFilterName) {
        throw new ImportError('protected', 'PDF has an encryption dictionary');
      }
      for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
        const reader = (await document.getPage(pageNumber)).streamTextContent().getReader();
        let text = '';
        for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
          for (const item of chunk.value.items) {
            text += item.str + (item.hasEOL ? ' ' : '');
          }
        }
        context.addBlock({kind: 'paragraph', text, pageNumber});
        await context.checkpoint(pageNumber / document.numPages);
      }
      return {};
    });
  } catch (error) {
    if (error instanceof Error && error.name === 'PasswordException') {
      throw new ImportError('protected', 'PDF requires a password', {cause: error});
    }
    throw error;
  }
};
