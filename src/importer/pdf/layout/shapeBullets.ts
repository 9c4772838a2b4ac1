import {followsOnLine, type Run} from './model';

const MIN_SIZE_EM = 0.15;
const MAX_SIZE_EM = 0.55;
const MAX_ASPECT_RATIO = 1.3;
const MAX_GAP_EM = 2;
const MAX_RISE_EM = 0.6;

/** The bounding box of a painted path, in the coordinates of the text. */
export interface Shape {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Returns `shape` as a bullet character if it is a dot or a square in front of the line that `run` starts. */
export function findShapeBullet(shape: Shape, run: Run, previousRun?: Run): Run | undefined {
  const widthEm = (shape.right - shape.left) / run.fontSize;
  const heightEm = (shape.bottom - shape.top) / run.fontSize;
  const gapEm = (run.left - shape.right) / run.fontSize;
  const riseEm = (run.baseline - (shape.top + shape.bottom) / 2) / run.fontSize;
  const isBullet =
    !(previousRun && followsOnLine(previousRun, run)) &&
    widthEm >= MIN_SIZE_EM &&
    widthEm <= MAX_SIZE_EM &&
    Math.max(widthEm / heightEm, heightEm / widthEm) <= MAX_ASPECT_RATIO &&
    gapEm > 0 &&
    gapEm <= MAX_GAP_EM &&
    riseEm > 0 &&
    riseEm <= MAX_RISE_EM;
  return isBullet
    ? {...run, text: '•', spaces: [], left: shape.left, right: shape.right}
    : undefined;
}
