import {groupBy, groupConsecutive} from './collections';
import type {Run, Segment} from './model';
import {getScript} from './runText';
import {createSegment} from './segments';

/** Numbers, symbols or both, as after the name of an author. */
const MARKER = /^(?:\[?\d{1,3}(?:[,–-] ?\d{1,3})*[\])]?(?:,? ?[*∗†‡§¶]{1,3})?|[*∗†‡§¶#$+]{1,3})$/;
/** An exponent follows a number, a bracket, a variable or a unit, never a word or punctuation. */
const PROSE_END =
  /(?:[a-zß-ɏα-ωа-я]{4}|[A-ZÀ-Þ][a-zß-ɏ]{2,3}|[.,;:!?”’"»\u3001-\u9fff\uff01-\uff1f])\)?$/;
const NOTE_LABEL = /^(\d{1,3}|[*∗†‡§¶]{1,3})(?:[.)]? |$)/;
/** A note whose label is on the baseline is set smaller than the text that cites it. */
const MAX_NOTE_SIZE_RATIO = 0.93;

interface RaisedLabel {
  text: string;
  runs: Run[];
  segment: Segment;
  followsProse: boolean;
}

export function startsWithNoteLabel(segment: Segment): boolean {
  const firstRun = segment.runs[0]!;
  return getScript(firstRun, segment) === 'superscript' && NOTE_LABEL.test(firstRun.text);
}

function findRaisedLabels(segment: Segment): RaisedLabel[] {
  const isRaised = (run: Run) => getScript(run, segment) === 'superscript';
  if (segment.runs.length === 1 || !segment.runs.some(isRaised)) {
    return [];
  }
  const groups = groupConsecutive(
    segment.runs,
    (first, next) => isRaised(first) === isRaised(next),
  );
  return groups.flatMap((runs, index) => {
    const precedingRuns = groups[index - 1];
    const text = runs.map(run => run.text).join('');
    if (!precedingRuns || !isRaised(runs[0]!) || !MARKER.test(text)) {
      return [];
    }
    // Only the last run counts: in "sin" followed by an italic "x", the base is the variable.
    return [{text, runs, segment, followsProse: PROSE_END.test(precedingRuns.at(-1)!.text)}];
  });
}

function isNoteFor(label: RaisedLabel, segment: Segment): boolean {
  return (
    segment.baseline > label.segment.baseline &&
    NOTE_LABEL.exec(segment.runs[0]!.text)?.[1] === label.text &&
    (startsWithNoteLabel(segment) ||
      segment.fontSize <= MAX_NOTE_SIZE_RATIO * label.segment.fontSize)
  );
}

/**
 * Removes references to notes and keeps exponents. A raised number that could be either, as in
 * "1914²" or "m²", is a reference only if the page has that note and nothing else refers to it.
 */
export function removeNoteMarkers(segments: Segment[]): Segment[] {
  const labels = segments.flatMap(findRaisedLabels);
  if (labels.length === 0) {
    return segments;
  }
  const labelsByText = groupBy(labels, label => label.text);
  const markers = labels.filter(
    label =>
      label.followsProse ||
      (labelsByText.get(label.text)!.length === 1 &&
        segments.some(segment => isNoteFor(label, segment))),
  );
  const markerRuns = new Set(markers.flatMap(marker => marker.runs));
  return segments.map(segment =>
    segment.runs.some(run => markerRuns.has(run)) ? removeRuns(segment, markerRuns) : segment,
  );
}

/** Extends the text before each removed run over it, so that the gap does not become a space. */
function removeRuns(segment: Segment, removedRuns: Set<Run>): Segment {
  const groups = groupConsecutive(segment.runs, (_previous, run) => removedRuns.has(run));
  return createSegment(groups.map(group => ({...group[0]!, right: group.at(-1)!.right})));
}
