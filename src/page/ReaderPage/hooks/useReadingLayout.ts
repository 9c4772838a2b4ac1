import {useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {useReadingTextStyle} from '../../../component/hooks/useReadingTextStyle';
import {spacing} from '../../../design-system/tokens';
import type {BlockKind} from '../../../domain/document';
import {useSettings} from '../../../store/AppContext';

export const TEXT_MARGIN = spacing.xl;

const HEADING_SIZE_FACTOR = 1.3;
const MAX_LINE_CHAR_COUNT = 70;
/** Average advance of a character with emphasis, in em. */
const CHAR_WIDTH_EM = {standard: 0.49, dyslexia: 0.75};
/** The space above a row, in lines of body text. */
const ROW_SPACING: Record<BlockKind, number> = {heading: 1.1, paragraph: 0.6, listItem: 0.35};
/** The top of the Line focus band, as a fraction of the screen height. */
const FOCUS_BAND_POSITION = 0.25;

export type ReadingLayout = ReturnType<typeof useReadingLayout>;

/** Everything that decides where text falls. The result changes only when the text may move. */
export function useReadingLayout() {
  const bodyStyle = useReadingTextStyle();
  const headingStyle = useReadingTextStyle(HEADING_SIZE_FACTOR);
  const intensity = useSettings(state => state.bionicIntensity);
  const hasLineFocus = useSettings(state => state.lineFocus);
  const hasDyslexiaFont = useSettings(state => state.dyslexiaFont);
  const {width: screenWidth, height} = useWindowDimensions();
  const focusBandTop = hasLineFocus ? Math.round(height * FOCUS_BAND_POSITION) : 0;

  return useMemo(() => {
    const createRow = (kind: BlockKind, textStyle = bodyStyle) => ({
      textStyle,
      lineHeight: textStyle.lineHeight,
      paddingTop: Math.round(bodyStyle.lineHeight * ROW_SPACING[kind]),
    });
    const charWidth =
      bodyStyle.fontSize * CHAR_WIDTH_EM[hasDyslexiaFont ? 'dyslexia' : 'standard'] +
      bodyStyle.letterSpacing;
    const columnWidth = Math.min(screenWidth - 2 * TEXT_MARGIN, MAX_LINE_CHAR_COUNT * charWidth);
    return {
      rows: {
        heading: createRow('heading', headingStyle),
        paragraph: createRow('paragraph'),
        listItem: createRow('listItem'),
      },
      columnWidth,
      lineCharCount: Math.max(1, columnWidth / charWidth),
      screenWidth,
      // Bold letters are wider, so the intensity moves line breaks.
      intensity,
      hasLineFocus,
      /** The distance from the top of the list to the line that the position refers to. */
      readingLineTop: focusBandTop,
    };
  }, [
    bodyStyle,
    focusBandTop,
    hasDyslexiaFont,
    hasLineFocus,
    headingStyle,
    intensity,
    screenWidth,
  ]);
}
