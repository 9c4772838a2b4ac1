import {XMLParser} from 'fast-xml-parser';
import {Parser} from 'htmlparser2';
import {ImportError} from '../../domain/errors';
import {checkNestingDepth} from '../shared/limits';
import type {Archive} from './Archive';

/** A tree is built in one blocking call, so only parts with a few elements are read that way. */
const MAX_TREE_CHAR_COUNT = 256 * 1024;

export type XmlAttributes = Readonly<Record<string, string>>;

/** Names are local: a document may bind a namespace to any prefix. */
export interface XmlHandler {
  /** Rewrites each chunk of markup before it is parsed. A chunk can end inside a tag. */
  filterMarkup?(markup: string): string;
  onOpen?(name: string, attributes: XmlAttributes, parentName: string | undefined): void;
  onText?(text: string, parentName: string | undefined): void;
  onClose?(name: string): void;
}

/** Returns the attribute whose local name is `name`. */
export function getAttribute(attributes: XmlAttributes, name: string): string | undefined {
  for (const key in attributes) {
    if (key === name || key.endsWith(`:${name}`)) {
      return attributes[key];
    }
  }
  return undefined;
}

/** Parses an entry of any size in chunks. Resolves to false if its root element never closes. */
export async function streamXml(
  archive: Archive,
  path: string,
  handler: XmlHandler,
): Promise<boolean> {
  const openNames: string[] = [];
  let hasRoot = false;
  const parser = new Parser(
    {
      onopentag(qualifiedName, attributes) {
        checkNestingDepth(openNames.length);
        const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
        handler.onOpen?.(name, attributes, openNames[openNames.length - 1]);
        openNames.push(name);
        hasRoot = true;
      },
      ontext(text) {
        handler.onText?.(text, openNames[openNames.length - 1]);
      },
      onclosetag() {
        const name = openNames.pop() ?? '';
        handler.onClose?.(name);
      },
    },
    {xmlMode: true, detachStrings: false},
  );
  await archive.streamText(path, text => parser.write(handler.filterMarkup?.(text) ?? text));
  const isComplete = hasRoot && openNames.length === 0;
  parser.end();
  return isComplete;
}

/** Returns the text of every node that the path `keys` selects in a small entry. */
export async function readXmlValues(
  archive: Archive,
  path: string,
  keys: readonly string[],
): Promise<string[]> {
  const xml = await archive.readText(path, MAX_TREE_CHAR_COUNT);
  const parser = new XMLParser({
    alwaysCreateTextNode: true,
    attributeNamePrefix: '@',
    htmlEntities: true,
    ignoreAttributes: false,
    parseTagValue: false,
    removeNSPrefix: true,
    trimValues: false,
  });
  let nodes: unknown[];
  try {
    nodes = [parser.parse(xml)];
  } catch (cause) {
    throw new ImportError('corrupt', 'XML entry does not parse', {cause});
  }
  for (const key of keys) {
    nodes = nodes.flatMap(node => (node instanceof Object ? Reflect.get(node, key) : []));
  }
  return nodes.filter(node => typeof node === 'string');
}
