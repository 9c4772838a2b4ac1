import {formatSubscript, formatSuperscript} from '../../shared/superscript';
import {groupConsecutive} from './collections';
import {MIN_SPACE_EM, type PositionedText, type Run} from './model';
import {joinOverprinted, overprintsRun} from './overprint';
import {
  hasRightToLeftText,
  isRightToLeft,
  restoreBrackets,
  toLogicalOrder,
} from './writingDirection';

/** Wider than the italic correction between a variable and its exponent. */
const MIN_SPACE_BEFORE_SCRIPT_EM = 0.22;
const MAX_SCRIPT_SIZE_RATIO = 0.9;
const MIN_SUPERSCRIPT_SHIFT_EM = 0.18;
const MIN_SUBSCRIPT_SHIFT_EM = 0.08;

type Script = 'superscript' | 'subscript' | 'normal';

export function getScript(run: Run, line: PositionedText): Script {
  if (run.fontSize > MAX_SCRIPT_SIZE_RATIO * line.fontSize) {
    return 'normal';
  }
  const shiftEm = (line.baseline - run.baseline) / line.fontSize;
  if (shiftEm >= MIN_SUPERSCRIPT_SHIFT_EM) {
    return 'superscript';
  }
  return -shiftEm >= MIN_SUBSCRIPT_SHIFT_EM ? 'subscript' : 'normal';
}

function getSeparator(previous: Run | undefined, run: Run): string {
  if (!previous) {
    return '';
  }
  const minSpaceWidth = MIN_SPACE_EM * Math.max(previous.fontSize, run.fontSize);
  return run.followsSpace || run.left - previous.right > minSpaceWidth ? ' ' : '';
}

function concatenateRuns(runs: Run[]): string {
  return runs.reduce((text, run, index) => {
    const previous = runs[index - 1];
    return previous && !run.followsSpace && overprintsRun(previous, run)
      ? joinOverprinted(text, run.text)
      : text + getSeparator(previous, run) + run.text;
  }, '');
}

/** Returns the text of `runs`, with those above and below the baseline of `line` as scripts. */
export function joinRuns(runs: Run[], line: PositionedText): string {
  if (runs.some(hasRightToLeftText) && isRightToLeft(runs)) {
    const parts = runs.flatMap((run, index) => [getSeparator(runs[index - 1], run), run.text]);
    return restoreBrackets(toLogicalOrder(parts).join(''));
  }
  if (runs.length === 1) {
    return runs[0]!.text;
  }
  const groups = groupConsecutive(
    runs,
    (previous, run) => getScript(previous, line) === getScript(run, line),
  );
  return groups.reduce((text, group, index) => {
    const firstRun = group[0]!;
    const previous = groups[index - 1]?.at(-1);
    const script = getScript(firstRun, line);
    const groupText = concatenateRuns(group);
    if (script === 'normal') {
      return text + getSeparator(previous, firstRun) + groupText;
    }
    const gapEm = previous ? (firstRun.left - previous.right) / line.fontSize : 0;
    const formatScript = script === 'superscript' ? formatSuperscript : formatSubscript;
    return text + (gapEm > MIN_SPACE_BEFORE_SCRIPT_EM ? ' ' : '') + formatScript(groupText);
  }, '');
}
