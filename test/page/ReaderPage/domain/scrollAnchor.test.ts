import {isAtAnchor} from '../../../../src/page/ReaderPage/domain/scrollAnchor';

/** The list scrolls from 0 to 500, and the anchor's row starts at 400. */
const createList = scroll => ({
  scroll,
  scrollLength: 700,
  contentLength: 1_200,
  positionByKey: () => 400,
});

test.each([
  ['at the target', 0, 0, 400, true],
  ['a line past the target', 0, 0, 427, false],
  ['a line before the target', 0, 0, 373, false],
  ['correcting toward a target past the end', 300, 60, 500, true],
  ['pulled past the end', 300, 100, 530, false],
])('%s', (_name, targetOffset, reachedOffset, scroll, expected) => {
  expect(isAtAnchor(createList(scroll), {key: '0', targetOffset, reachedOffset})).toBe(expected);
});
