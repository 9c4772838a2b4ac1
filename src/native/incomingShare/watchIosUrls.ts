import {stat} from '@dr.pogodin/react-native-fs';
import {Linking} from 'react-native';
import type {IncomingItem} from '../../service/sharing';
import {emptyInbox, isFileUri, toFilePath} from '../files/externalUri';

async function toIncomingItem(uri: string): Promise<IncomingItem> {
  const path = toFilePath(uri);
  // iOS decomposes accented letters in file URLs.
  const name = path.slice(path.lastIndexOf('/') + 1).normalize('NFC');
  // An unreadable file is still delivered, so that its import fails with a message.
  const stats = await stat(path).catch(() => null);
  return {kind: 'file', file: {uri, name, mimeType: null, byteCount: stats?.size ?? null}};
}

export function watchIosUrls(onItem: (item: IncomingItem) => void): void {
  let hasReceivedFile = false;

  async function receiveUrl(url: string | null) {
    if (url && isFileUri(url)) {
      hasReceivedFile = true;
      onItem(await toIncomingItem(url));
    }
  }

  async function receiveLaunchUrl() {
    await receiveUrl(await Linking.getInitialURL());
    if (!hasReceivedFile) {
      // An import that the system killed leaves its file in the Inbox, which iCloud backs up.
      await emptyInbox();
    }
  }

  Linking.addEventListener('url', ({url}) => receiveUrl(url));
  void receiveLaunchUrl();
}
