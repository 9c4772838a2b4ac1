import {COVER_GRADIENTS, COVER_TEXT_COLOR, THEME_COLORS} from '../../src/design-system/tokens';
import {getContrastRatio} from '../support/getContrastRatio';

const BACKGROUNDS = ['background', 'surface', 'surfaceVariant'];
const TEXT_COLORS = ['text', 'readingText', 'textSecondary', 'accent', 'danger', 'success'];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap(color => BACKGROUNDS.map(background => [color, background])),
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
  ['background', 'text'],
  ['text', 'highlight'],
  ['readingText', 'highlight'],
];

describe.each(Object.entries(THEME_COLORS))('%s', (_name, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has 4.5:1', (color, background) => {
    expect(getContrastRatio(colors[color], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(BACKGROUNDS)('a control outline on %s has 3:1', background => {
    expect(getContrastRatio(colors.outline, colors[background])).toBeGreaterThanOrEqual(3);
  });
});

test.each(COVER_GRADIENTS.flat())('a cover initial on %s has 4.5:1', background => {
  expect(getContrastRatio(COVER_TEXT_COLOR, background)).toBeGreaterThanOrEqual(4.5);
});
