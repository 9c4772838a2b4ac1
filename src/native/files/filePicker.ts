import {errorCodes, isErrorWithCode, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import type {FilePicker} from '../../service/files';
import {ANDROID_MIME_TYPES, IOS_UTIS} from './documentTypes';

/** `import` makes iOS download and copy the file. `open` selects Android's own document picker. */
function openPicker() {
  return Platform.OS === 'ios'
    ? pick({mode: 'import', type: IOS_UTIS})
    : pick({mode: 'open', type: ANDROID_MIME_TYPES});
}

/** A second tap while the picker opens is rejected with IN_PROGRESS. */
const DISMISSAL_CODES: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

export const filePicker: FilePicker = {
  async pickFile() {
    try {
      const [{uri, name, type, size}] = await openPicker();
      // For a package directory, iOS omits every field except `uri`.
      return {uri, name: name ?? null, mimeType: type ?? null, byteCount: size ?? null};
    } catch (error) {
      if (isErrorWithCode(error) && DISMISSAL_CODES.includes(error.code)) {
        return null;
      }
      throw error;
    }
  },
};
