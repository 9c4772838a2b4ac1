import {ImportError} from '../../domain/errors';
import type {Archive} from '../archive/Archive';
import {streamXml} from '../archive/xml';

const ENCRYPTION_PATH = 'META-INF/encryption.xml';
/** The license files of Adobe, Kobo, Apple and Readium LCP. */
const LICENSE_PATHS = [
  'META-INF/rights.xml',
  'rights.xml',
  'META-INF/sinf.xml',
  'META-INF/license.lcpl',
];
const FONT_OBFUSCATION_ALGORITHMS = [
  'http://www.idpf.org/2008/embedding',
  'http://ns.adobe.com/pdf/enc#RC',
];
const FONT_PATH = /\.(?:otf|ttf|ttc|woff2?)$/i;
const BINARY_SAMPLE_CHAR_COUNT = 512;
// eslint-disable-next-line no-control-regex
const BINARY_DATA = /[\0-\x08\x0e-\x1f]/;

/** Throws a `protected` `ImportError` if anything but fonts is declared as encrypted. */
export async function checkEncryption(archive: Archive): Promise<void> {
  if (!archive.hasEntry(ENCRYPTION_PATH)) {
    return;
  }
  let algorithm = '';
  await streamXml(archive, ENCRYPTION_PATH, {
    onOpen(name, attributes, parentName) {
      if (name === 'EncryptedData') {
        algorithm = '';
      } else if (name === 'EncryptionMethod' && parentName === 'EncryptedData') {
        algorithm = attributes.Algorithm ?? '';
      } else if (name === 'CipherReference') {
        const isFont =
          FONT_OBFUSCATION_ALGORITHMS.includes(algorithm) || FONT_PATH.test(attributes.URI ?? '');
        if (!isFont) {
          throw new ImportError('protected', `${ENCRYPTION_PATH} lists encrypted content`);
        }
      }
    },
  });
}

/** Throws if a content document starts with binary data: some DRM schemes declare no encryption. */
export function checkIsMarkup(archive: Archive, firstChunk: string): void {
  const sample = firstChunk.slice(0, BINARY_SAMPLE_CHAR_COUNT);
  if (!/^\s*<[?!a-z]{2}/i.test(sample) && BINARY_DATA.test(sample)) {
    const hasLicense = LICENSE_PATHS.some(path => archive.hasEntry(path));
    throw new ImportError(hasLicense ? 'protected' : 'corrupt', 'A content document is not text');
  }
}
