import {formatCounter} from './formatCounter';
import type {Properties} from './properties';
import type {AbstractList, ListInstance, ListLevel, Numbering} from './readNumbering';
import type {StyleResolver} from './readStyles';

const LEVEL_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, 8];

/** Counts list paragraphs in document order, as Word does when it draws their markers. */
export class ListCounters {
  /** The instances of one abstract list continue each other's count. */
  private readonly countersByList = new Map<AbstractList | ListInstance, Map<number, number>>();
  private readonly startedLevels = new Set<string>();

  constructor(
    private readonly numbering: Numbering,
    private readonly resolveStyle: StyleResolver,
  ) {}

  /** Counts a paragraph. Returns its number, '' for a bullet, or null if it has no marker. */
  getNextMarker({numberingId, numberingLevel, styleId}: Properties): string | null {
    if (numberingId === undefined || numberingId === '0') {
      return null;
    }
    const instance = this.numbering.instances.get(numberingId);
    if (!instance) {
      return '';
    }
    const list = this.findAbstractList(instance) ?? instance;
    const getLevel = (index: number) => instance.levels.get(index) ?? list.levels.get(index);
    const levelIndex =
      numberingLevel ??
      LEVEL_INDEXES.find(index => styleId !== undefined && getLevel(index)?.styleId === styleId) ??
      0;
    const level = getLevel(levelIndex);
    if (!level) {
      return '';
    }

    const counters = this.countersByList.get(list) ?? new Map<number, number>();
    this.countersByList.set(list, counters);
    const levelKey = `${numberingId}:${levelIndex}`;
    if (instance.startOverrides.has(levelIndex) && !this.startedLevels.has(levelKey)) {
      this.startedLevels.add(levelKey);
      counters.delete(levelIndex);
    }
    for (const index of LEVEL_INDEXES) {
      const start = instance.startOverrides.get(index) ?? getLevel(index)?.start ?? 1;
      if (index < levelIndex) {
        counters.set(index, counters.get(index) ?? start);
      } else if (index === levelIndex) {
        counters.set(index, (counters.get(index) ?? start - 1) + 1);
      } else if (levelIndex < (getLevel(index)?.restartLevel ?? index)) {
        counters.delete(index);
      }
    }
    return formatMarker(level, counters, getLevel);
  }

  private findAbstractList({abstractId}: ListInstance): AbstractList | undefined {
    const {abstractLists, instances} = this.numbering;
    const list = abstractLists.get(abstractId ?? '');
    const linkedInstance = instances.get(this.resolveStyle(list?.linkedStyleId).numberingId ?? '');
    return abstractLists.get(linkedInstance?.abstractId ?? '') ?? list;
  }
}

function formatMarker(
  level: ListLevel,
  counters: ReadonlyMap<number, number>,
  getLevel: (index: number) => ListLevel | undefined,
): string | null {
  if (level.format === 'bullet') {
    // A blank bullet continues the previous item. A picture bullet has an empty template.
    return level.template === ' ' ? null : '';
  }
  const marker = level.template.replace(/%([1-9])/g, (_match, levelNumber: string) => {
    const index = Number(levelNumber) - 1;
    const format = level.isLegal ? 'decimal' : (getLevel(index)?.format ?? 'decimal');
    return formatCounter(counters.get(index) ?? 1, format);
  });
  return marker.trim() || null;
}
