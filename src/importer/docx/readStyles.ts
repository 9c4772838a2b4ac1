import type {Archive} from '../archive/Archive';
import {getAttribute, streamXml} from '../archive/xml';
import {checkLimit} from '../shared/limits';
import {getValue, readProperty, type Properties} from './properties';
import {removeFormatting} from './removeFormatting';

const MAX_STYLE_COUNT = 50_000;
/** Also ends a cycle of `basedOn` references. */
const MAX_INHERITANCE_DEPTH = 16;
const HEADING_NAME = /^heading ?([1-9])$/i;
const CONTENTS_NAME = /^(?:toc ?[1-9]|contents ?[1-9]|table of figures)$/i;
const NOTE_REFERENCE_NAME = /^(?:foot|end)note ?(?:reference|anchor)$/i;

export interface Style extends Properties {
  isContentsEntry?: boolean;
  isNoteReference?: boolean;
}

/** Returns a style with what it inherits. An unknown id has no properties. */
export type StyleResolver = (styleId: string | undefined) => Style;

interface StyleDefinition {
  name: string;
  parentId?: string;
  properties: Properties;
}

const EMPTY_STYLE: Style = {};

/** Built-in styles have English names in every language, while their ids are localized. */
function getBuiltInStyle(name: string): Style {
  const headingLevel = name.toLowerCase() === 'title' ? '1' : HEADING_NAME.exec(name)?.[1];
  if (headingLevel) {
    return {outlineLevel: Number(headingLevel) - 1};
  }
  if (name.toLowerCase() === 'subtitle') {
    return {outlineLevel: undefined};
  }
  if (CONTENTS_NAME.test(name)) {
    return {isContentsEntry: true};
  }
  return NOTE_REFERENCE_NAME.test(name) ? {isNoteReference: true} : EMPTY_STYLE;
}

async function readDefinitions(
  archive: Archive,
  path: string,
): Promise<Map<string, StyleDefinition>> {
  const definitions = new Map<string, StyleDefinition>();
  let definition: StyleDefinition | null = null;
  await streamXml(archive, path, {
    filterMarkup: removeFormatting,
    onOpen(name, attributes) {
      if (name === 'style') {
        const styleId = getAttribute(attributes, 'styleId') ?? '';
        definition = {name: styleId, properties: {}};
        definitions.set(styleId, definition);
        checkLimit('style count', definitions.size, MAX_STYLE_COUNT);
      } else if (name === 'pPrChange' || name === 'rPrChange') {
        // What follows is the formatting before a tracked change.
        definition = null;
      } else if (definition && name === 'name') {
        definition.name = getValue(attributes) ?? '';
      } else if (definition && name === 'basedOn') {
        definition.parentId = getValue(attributes);
      } else if (definition) {
        readProperty(definition.properties, name, attributes);
      }
    },
  });
  return definitions;
}

export async function readStyles(
  archive: Archive,
  path: string | undefined,
): Promise<StyleResolver> {
  const definitions = path ? await readDefinitions(archive, path) : undefined;
  const styles = new Map<string, Style>();

  function resolveStyle(styleId: string | undefined, depth: number): Style {
    if (styleId === undefined || depth > MAX_INHERITANCE_DEPTH) {
      return EMPTY_STYLE;
    }
    const definition = definitions?.get(styleId);
    if (!definition) {
      // Generators use ids such as "Heading1" without defining them.
      return getBuiltInStyle(styleId);
    }
    const style = styles.get(styleId) ?? {
      ...resolveStyle(definition.parentId, depth + 1),
      ...definition.properties,
      ...getBuiltInStyle(definition.name),
    };
    styles.set(styleId, style);
    return style;
  }

  return styleId => resolveStyle(styleId, 0);
}
