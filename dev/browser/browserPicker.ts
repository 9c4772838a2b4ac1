import type {FilePicker} from '../../src/service/files';
import {toExternalFile} from './indexedDbFiles';

export const browserPicker: FilePicker = {
  pickFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = '.pdf,.epub,.docx,.txt,.md,.markdown,.rtf,.html,.htm,.xhtml';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? toExternalFile(file) : null);
      };
      input.click();
    }),
};
