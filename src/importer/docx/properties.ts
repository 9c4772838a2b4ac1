import {getAttribute, type XmlAttributes} from '../archive/xml';

/** The formatting that changes what is read. An absent key is inherited from the style. */
export interface Properties {
  styleId?: string;
  /** 0 to 8 for a heading, 9 for body text. */
  outlineLevel?: number;
  numberingId?: string;
  numberingLevel?: number;
  isDropCap?: boolean;
  isHidden?: boolean;
  verticalAlignment?: string;
}

const FALSE_VALUES = ['0', 'false', 'off'];

export function getValue(attributes: XmlAttributes): string | undefined {
  return attributes['w:val'] ?? getAttribute(attributes, 'val');
}

export function getIntegerValue(attributes: XmlAttributes): number | undefined {
  const value = parseInt(getValue(attributes) ?? '', 10);
  return Number.isSafeInteger(value) ? value : undefined;
}

/** An on/off element is on unless its value says otherwise. */
export function isSwitchedOn(attributes: XmlAttributes): boolean {
  return !FALSE_VALUES.includes(getValue(attributes) ?? '');
}

/** Records in `properties` what the element `name` of a `pPr` or `rPr` element sets. */
export function readProperty(
  properties: Properties,
  name: string,
  attributes: XmlAttributes,
): void {
  switch (name) {
    case 'pStyle':
    case 'rStyle':
      properties.styleId = getValue(attributes);
      break;
    case 'outlineLvl':
      properties.outlineLevel = getIntegerValue(attributes);
      break;
    case 'numId':
      properties.numberingId = getValue(attributes);
      break;
    case 'ilvl':
      properties.numberingLevel = getIntegerValue(attributes);
      break;
    case 'framePr':
      properties.isDropCap = (getAttribute(attributes, 'dropCap') ?? 'none') !== 'none';
      break;
    case 'vanish':
      properties.isHidden = isSwitchedOn(attributes);
      break;
    case 'vertAlign':
      properties.verticalAlignment = getValue(attributes);
      break;
  }
}
