import type {Archive} from '../archive/Archive';
import {getAttribute, streamXml, type XmlAttributes} from '../archive/xml';
import {checkLimit} from '../shared/limits';
import {getIntegerValue, getValue, isSwitchedOn} from './properties';
import {removeFormatting} from './removeFormatting';

const MAX_DEFINITION_COUNT = 100_000;
const MAX_TEMPLATE_CHAR_COUNT = 100;

export interface ListLevel {
  start: number;
  format: string;
  /** The marker, with %1 to %9 for the counters. */
  template: string;
  /** The paragraph style that selects this level. */
  styleId?: string;
  /** Writes every counter of the marker in decimal. */
  isLegal?: boolean;
  /** The 1-based level after which the counter restarts, or 0 for never. */
  restartLevel?: number;
}

export interface AbstractList {
  levels: Map<number, ListLevel>;
  /** The numbering style that holds the levels instead. */
  linkedStyleId?: string;
}

export interface ListInstance {
  abstractId?: string;
  levels: Map<number, ListLevel>;
  startOverrides: Map<number, number>;
}

export interface Numbering {
  abstractLists: Map<string, AbstractList>;
  instances: Map<string, ListInstance>;
}

function readLevelProperty(level: ListLevel, name: string, attributes: XmlAttributes): void {
  if (name === 'start') {
    level.start = getIntegerValue(attributes) ?? level.start;
  } else if (name === 'numFmt') {
    level.format = getValue(attributes) ?? level.format;
  } else if (name === 'lvlText') {
    level.template = (getValue(attributes) ?? '').slice(0, MAX_TEMPLATE_CHAR_COUNT);
  } else if (name === 'pStyle') {
    level.styleId = getValue(attributes);
  } else if (name === 'isLgl') {
    level.isLegal = isSwitchedOn(attributes);
  } else if (name === 'lvlRestart') {
    level.restartLevel = getIntegerValue(attributes);
  }
}

export async function readNumbering(
  archive: Archive,
  path: string | undefined,
): Promise<Numbering> {
  const numbering: Numbering = {abstractLists: new Map(), instances: new Map()};
  if (!path) {
    return numbering;
  }
  let abstractList: AbstractList | undefined;
  let instance: ListInstance | undefined;
  let level: ListLevel | undefined;
  let levelIndex = 0;
  let definitionCount = 0;
  await streamXml(archive, path, {
    filterMarkup: removeFormatting,
    onOpen(name, attributes, parentName) {
      if (name === 'abstractNum' || name === 'num' || name === 'lvl' || name === 'lvlOverride') {
        definitionCount += 1;
        checkLimit('numbering definition count', definitionCount, MAX_DEFINITION_COUNT);
        levelIndex = Number(getAttribute(attributes, 'ilvl') ?? levelIndex);
      }
      if (name === 'abstractNum') {
        abstractList = {levels: new Map()};
        numbering.abstractLists.set(getAttribute(attributes, 'abstractNumId') ?? '', abstractList);
      } else if (name === 'num') {
        instance = {levels: new Map(), startOverrides: new Map()};
        numbering.instances.set(getAttribute(attributes, 'numId') ?? '', instance);
      } else if (name === 'lvl') {
        level = {start: 1, format: 'decimal', template: ''};
        (parentName === 'abstractNum' ? abstractList : instance)?.levels.set(levelIndex, level);
      } else if (name === 'numStyleLink' && abstractList) {
        abstractList.linkedStyleId = getValue(attributes);
      } else if (name === 'abstractNumId' && instance) {
        instance.abstractId = getValue(attributes);
      } else if (name === 'startOverride') {
        instance?.startOverrides.set(levelIndex, getIntegerValue(attributes) ?? 1);
      } else if (level) {
        readLevelProperty(level, name, attributes);
      }
    },
  });
  return numbering;
}
