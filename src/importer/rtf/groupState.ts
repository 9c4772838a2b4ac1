import type {Destination} from './controlWords';
import {Field} from './Field';
import type {TextFlow} from './TextFlow';

export type Baseline = 'normal' | 'raised' | 'lowered';

/** The properties that a group inherits from its parent and that end with the group. */
export interface GroupState {
  destination: Destination;
  /** The destination of the parent group. */
  outerDestination: Destination;
  flow: TextFlow;
  field: Field | null;
  /** The number of fallback characters after a `\u` escape. */
  fallbackCharCount: number;
  /** Null for the document's default font. */
  fontId: number | null;
  baseline: Baseline;
  isHidden: boolean;
  isDeleted: boolean;
  styleId: number;
  outlineLevel: number | null;
  isInList: boolean;
  isInTable: boolean;
}

/** `\up` and `\dn` by fewer half-points only adjust the alignment. */
const MIN_BASELINE_SHIFT = 4;

type Formatter = (state: GroupState, parameter: number | null) => void;

function resetCharacterFormat(state: GroupState): void {
  state.fontId = null;
  state.baseline = 'normal';
  state.isHidden = false;
  state.isDeleted = false;
}

export function resetParagraphFormat(state: GroupState): void {
  state.styleId = 0;
  state.outlineLevel = null;
  state.isInList = false;
  state.isInTable = false;
}

function createBaselineFormatter(baseline: Baseline, minParameter: number): Formatter {
  return (state, parameter) => {
    if ((parameter ?? minParameter) >= minParameter) {
      state.baseline = baseline;
    } else if (state.baseline === baseline) {
      state.baseline = 'normal';
    }
  };
}

/** The control words that only change the group's state. */
export const FORMATTERS: ReadonlyMap<string, Formatter> = new Map<string, Formatter>([
  ['plain', resetCharacterFormat],
  ['pard', resetParagraphFormat],
  ['uc', (state, parameter) => (state.fallbackCharCount = Math.max(parameter ?? 1, 0))],
  ['f', (state, parameter) => (state.fontId = parameter)],
  ['super', createBaselineFormatter('raised', 1)],
  ['sub', createBaselineFormatter('lowered', 1)],
  ['up', createBaselineFormatter('raised', MIN_BASELINE_SHIFT)],
  ['dn', createBaselineFormatter('lowered', MIN_BASELINE_SHIFT)],
  ['nosupersub', state => (state.baseline = 'normal')],
  ['v', (state, parameter) => (state.isHidden = parameter !== 0)],
  ['deleted', (state, parameter) => (state.isDeleted = parameter !== 0)],
  ['mvf', (state, parameter) => (state.isDeleted = parameter !== 0)],
  ['s', (state, parameter) => (state.styleId = parameter ?? 0)],
  ['outlinelevel', (state, parameter) => (state.outlineLevel = parameter)],
  ['ls', (state, parameter) => (state.isInList = parameter !== 0)],
  ['field', state => (state.field = new Field())],
  ['intbl', state => (state.isInTable = true)],
]);

export function createRootState(flow: TextFlow): GroupState {
  return {
    destination: 'body',
    outerDestination: 'body',
    flow,
    field: null,
    fallbackCharCount: 1,
    fontId: null,
    baseline: 'normal',
    isHidden: false,
    isDeleted: false,
    styleId: 0,
    outlineLevel: null,
    isInList: false,
    isInTable: false,
  };
}

export function createChildState(parent: GroupState): GroupState {
  // Written out, because an object spread is several times slower on Hermes.
  return {
    destination: parent.destination,
    outerDestination: parent.destination,
    flow: parent.flow,
    field: parent.field,
    fallbackCharCount: parent.fallbackCharCount,
    fontId: parent.fontId,
    baseline: parent.baseline,
    isHidden: parent.isHidden,
    isDeleted: parent.isDeleted,
    styleId: parent.styleId,
    outlineLevel: parent.outlineLevel,
    isInList: parent.isInList,
    isInTable: parent.isInTable,
  };
}
