import {AppState} from 'react-native';
import type {IncomingItem} from '../../service/sharing';
import type {SharedPayload, Spec} from '../specs/NativeIncomingShareAndroid';

function toIncomingItem({uri, name, mimeType, byteCount, text}: SharedPayload): IncomingItem {
  if (uri === undefined) {
    return {kind: 'text', text: text ?? ''};
  }
  return {
    kind: 'file',
    file: {uri, name: name ?? null, mimeType: mimeType ?? null, byteCount: byteCount ?? null},
  };
}

export function watchAndroidIntents(
  nativeModule: Spec,
  onItem: (item: IncomingItem) => void,
): void {
  async function drainQueue() {
    for (const payload of await nativeModule.takePayloads()) {
      onItem(toIncomingItem(payload));
    }
  }

  // Android resumes the activity after every new intent, so the module needs no event of its own.
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      void drainQueue();
    }
  });
  void drainQueue();
}
