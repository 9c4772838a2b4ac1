import Share from 'react-native-share';
import type {OutgoingShareService} from '../service/sharing';
import {getFilePath} from './files/paths';

export const outgoingShare: OutgoingShareService = {
  async sharePdf(file) {
    // Both platforms parse `url`, so a "#", "?" or "%" in a title must be encoded.
    const encodedPath = getFilePath(file).split('/').map(encodeURIComponent).join('/');
    await Share.open({url: `file://${encodedPath}`, type: 'application/pdf', failOnCancel: false});
  },
};
