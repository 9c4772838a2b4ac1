import type {Archive} from '../archive/archive';
import {resolvePath} from '../archive/paths';
import {streamXml} from '../archive/xml';

/**
 * Returns the parts that `sourcePath` ('' for the package) refers to, by the last segment of the
 * relationship type, which the Strict and Transitional namespaces share.
 */
export async function readRelationships(
  archive: Archive,
  sourcePath: string,
): Promise<Map<string, string>> {
  const pathsByType = new Map<string, string>();
  const relationshipsPath = sourcePath.replace(/[^/]*$/, name => `_rels/${name}.rels`);
  if (archive.hasEntry(relationshipsPath)) {
    await streamXml(archive, relationshipsPath, {
      onOpen(_name, {Type: type, Target: target, TargetMode: targetMode}) {
        if (type && target && targetMode !== 'External') {
          const path = resolvePath(sourcePath, target);
          if (archive.hasEntry(path)) {
            pathsByType.set(type.slice(type.lastIndexOf('/') + 1), path);
          }
        }
      },
    });
  }
  return pathsByType;
}
