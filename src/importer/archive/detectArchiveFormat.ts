import {ImportError} from '../../domain/errors';
import {normalizeEntryName} from './paths';
import {readZipDirectory} from './readZipDirectory';

/** The directories of the other formats that share the package structure of DOCX. */
const OTHER_PACKAGE_ENTRY = /^(?:xl|ppt|visio|documents|3d)\/|\.nuspec$/;

/**
 * Identifies a ZIP archive by its entry names, without inflating. Resolves to null for another
 * kind of archive or a damaged one, and rejects one that is `protected` or `tooComplex`.
 */
export async function detectArchiveFormat(bytes: Uint8Array): Promise<'epub' | 'docx' | null> {
  let names: string[];
  try {
    names = readZipDirectory(bytes).map(({name}) => normalizeEntryName(name));
  } catch (error) {
    if (error instanceof ImportError && error.code === 'corrupt') {
      return null;
    }
    throw error;
  }
  if (names.includes('meta-inf/container.xml')) {
    return 'epub';
  }
  const isWordPackage =
    names.includes('_rels/.rels') && !names.some(name => OTHER_PACKAGE_ENTRY.test(name));
  return isWordPackage ? 'docx' : null;
}
