import {DocumentDirectoryPath} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {deletePath, listDirectory} from './paths';

const APPLICATION_ID = 'app.fovea.reader';
const FILE_SCHEME = 'file://';

/**
 * iOS copies a shared file to Documents/Inbox, and a picked file to a subdirectory of tmp whose name
 * is not documented. The app keeps nothing of its own in either.
 */
const INBOX_FILE_PATTERN = /^(Documents\/Inbox|tmp\/[^/]+)\/./;

export function isFileUri(uri: string): boolean {
  return uri.startsWith(FILE_SCHEME);
}

/** react-native-fs strips the scheme but does not percent-decode. */
export function toFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length)).replace(/\/$/, '');
}

/** Returns null for a path outside the iOS app container. */
function getContainerRelativePath(path: string): string | null {
  // /var is a link to /private/var, and iOS uses both spellings.
  const removePrivatePrefix = (value: string) => value.replace(/^\/private\//, '/');
  const containerPath = removePrivatePrefix(DocumentDirectoryPath).replace(/Documents$/, '');
  const canonicalPath = removePrivatePrefix(path);
  return canonicalPath.startsWith(containerPath) ? canonicalPath.slice(containerPath.length) : null;
}

function isAllowedOnIos(uri: string): boolean {
  if (!isFileUri(uri)) {
    return false;
  }
  const path = toFilePath(uri);
  const relativePath = getContainerRelativePath(path);
  const hasRedundantSegment = /\/\.{0,2}(\/|$)/.test(path);
  return !hasRedundantSegment && (relativePath === null || INBOX_FILE_PATTERN.test(relativePath));
}

/** Without a storage permission, a `file://` URI can reach only the app's own data. */
function isAllowedOnAndroid(uri: string): boolean {
  const authority = /^content:\/\/([^/?#]+)/.exec(uri)?.[1];
  return authority !== undefined && !decodeURIComponent(authority).includes(APPLICATION_ID);
}

/** Returns the argument for react-native-fs. Throws if `uri` can point into the app's private data. */
export function resolveExternalUri(uri: string): string {
  const isAllowed = Platform.OS === 'ios' ? isAllowedOnIos(uri) : isAllowedOnAndroid(uri);
  if (!isAllowed) {
    throw new Error(
      "Import refused: uri has an unsupported scheme or is in the app's private data",
    );
  }
  return isFileUri(uri) ? toFilePath(uri) : uri;
}

/** Deletes `uri` only if it is a copy that iOS made for the app, never the user's original. */
export async function deleteInboxCopy(uri: string): Promise<void> {
  if (Platform.OS !== 'ios' || !isAllowedOnIos(uri)) {
    return;
  }
  const path = toFilePath(uri);
  if (getContainerRelativePath(path) !== null) {
    await deletePath(path);
  }
}

export async function emptyInbox(): Promise<void> {
  const entries = await listDirectory(`${DocumentDirectoryPath}/Inbox`);
  await Promise.all(entries.map(entry => deletePath(entry.path)));
}
