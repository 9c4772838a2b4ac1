import Clipboard from '@react-native-clipboard/clipboard';
import {Platform} from 'react-native';
import type {ClipboardService} from '../service/device';

export const clipboard: ClipboardService = {
  async readText() {
    const text = await Clipboard.getString();
    // The Android module stringifies the null text of an image or file clip.
    return Platform.OS === 'android' && text === 'null' ? '' : text;
  },
  writeText: text => Clipboard.setString(text),
};
