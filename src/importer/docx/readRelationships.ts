import type {Archive} from '../archive/Archive';
import {resolvePath} from '../archive/paths';
import {streamXml} from '../archive/xml';
import {checkLimit, MAX_ENTRY_COUNT} from '../shared/limits';

export interface Relationship {
  id: string;
  /** The last segment of the type URI, which the Strict and Transitional namespaces share. */
  type: string;
  path: string;
}

/** Returns the relationships from `sourcePath` ('' for the package) to parts that exist. */
export async function readRelationships(
  archive: Archive,
  sourcePath: string,
): Promise<Relationship[]> {
  const relationships: Relationship[] = [];
  const relationshipsPath = sourcePath.replace(/[^/]*$/, name => `_rels/${name}.rels`);
  if (archive.hasEntry(relationshipsPath)) {
    await streamXml(archive, relationshipsPath, {
      onOpen(_name, {Id: id = '', Type: type, Target: target, TargetMode: targetMode}) {
        if (type && target && targetMode !== 'External') {
          const path = resolvePath(sourcePath, target);
          if (archive.hasEntry(path)) {
            relationships.push({id, type: type.slice(type.lastIndexOf('/') + 1), path});
            checkLimit('relationship count', relationships.length, MAX_ENTRY_COUNT);
          }
        }
      },
    });
  }
  return relationships;
}

export function findPartPath(
  relationships: readonly Relationship[],
  type: string,
): string | undefined {
  return relationships.find(relationship => relationship.type === type)?.path;
}
