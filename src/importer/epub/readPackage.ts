import {ImportError} from '../../domain/errors';
import type {Archive} from '../archive/Archive';
import {resolvePath} from '../archive/paths';
import {readXmlValues, streamXml, type XmlAttributes} from '../archive/xml';

const CONTAINER_PATH = 'META-INF/container.xml';
const ROOT_FILE_KEYS = ['container', 'rootfiles', 'rootfile', '@full-path'];
const NCX_MEDIA_TYPE = 'application/x-dtbncx+xml';
const MARKUP_MEDIA_TYPE = /html|svg|oeb1-document|dtbook|^(?:text|application)\/xml|^$/i;
const MARKUP_PATH = /\.x?html?$/i;
const MAX_FALLBACK_COUNT = 8;

export interface EpubPackage {
  title: string | undefined;
  /** The content documents in reading order, each once. */
  spinePaths: string[];
  /** The spine items that are not in the manifest, or are neither markup nor an image. */
  unreadableItemCount: number;
  navigationPath: string | undefined;
  ncxPath: string | undefined;
}

interface ManifestItem {
  path: string;
  mediaType: string;
  fallbackId: string | undefined;
  isNavigation: boolean;
}

interface Title {
  id: string | undefined;
  text: string;
}

function createManifestItem(packagePath: string, attributes: XmlAttributes): ManifestItem {
  return {
    path: resolvePath(packagePath, attributes.href ?? ''),
    mediaType: attributes['media-type'] ?? '',
    fallbackId: attributes.fallback,
    isNavigation: attributes.properties?.split(/\s+/).includes('nav') ?? false,
  };
}

/** Follows the fallback chain of a spine item, such as an image, to a document with markup. */
function findMarkupPath(manifest: ReadonlyMap<string, ManifestItem>, id: string): string | null {
  let item = manifest.get(id);
  for (let count = 0; item && count < MAX_FALLBACK_COUNT; count += 1) {
    if (MARKUP_MEDIA_TYPE.test(item.mediaType) || MARKUP_PATH.test(item.path)) {
      return item.path;
    }
    item = manifest.get(item.fallbackId ?? '');
  }
  return null;
}

async function findPackagePath(archive: Archive): Promise<string> {
  const fullPaths = await readXmlValues(archive, CONTAINER_PATH, ROOT_FILE_KEYS);
  // A container may also list a PDF rendition.
  const fullPath = fullPaths.find(path => /\.opf$/i.test(path)) ?? fullPaths[0];
  if (!fullPath) {
    throw new ImportError('corrupt', `${CONTAINER_PATH} names no rootfile`);
  }
  return archive.hasEntry(fullPath) ? fullPath : resolvePath('', fullPath);
}

/** Reads the package document (OPF) of the default rendition. */
export async function readPackage(archive: Archive): Promise<EpubPackage> {
  const packagePath = await findPackagePath(archive);
  const manifest = new Map<string, ManifestItem>();
  const spineIds = new Set<string>();
  const titles: Title[] = [];
  let mainTitleReference: string | undefined;
  let titleTypeReference: string | undefined;

  await streamXml(archive, packagePath, {
    onOpen(name, attributes) {
      if (name === 'item' && attributes.id) {
        manifest.set(attributes.id, createManifestItem(packagePath, attributes));
      } else if (name === 'itemref' && attributes.idref) {
        spineIds.add(attributes.idref);
      } else if (name.toLowerCase() === 'title') {
        titles.push({id: attributes.id, text: ''});
      } else if (name === 'meta') {
        titleTypeReference = attributes.property === 'title-type' ? attributes.refines : undefined;
      }
    },
    onText(text, parentName) {
      const title = titles[titles.length - 1];
      if (title && parentName?.toLowerCase() === 'title') {
        title.text += text;
      } else if (parentName === 'meta' && text.trim() === 'main') {
        mainTitleReference ??= titleTypeReference;
      }
    },
  });

  if (spineIds.size === 0) {
    throw new ImportError('corrupt', 'The EPUB package has no spine');
  }
  const items = [...manifest.values()];
  const mainTitle = titles.find(({id}) => `#${id}` === mainTitleReference) ?? titles[0];
  const unreadableIds = [...spineIds].filter(
    id => !findMarkupPath(manifest, id) && !manifest.get(id)?.mediaType.startsWith('image/'),
  );
  return {
    title: mainTitle?.text.trim(),
    spinePaths: [...new Set([...spineIds].flatMap(id => findMarkupPath(manifest, id) ?? []))],
    unreadableItemCount: unreadableIds.length,
    navigationPath: items.find(item => item.isNavigation)?.path,
    ncxPath: items.find(item => item.mediaType === NCX_MEDIA_TYPE)?.path,
  };
}
