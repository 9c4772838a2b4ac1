import {StyleSheet, Text, View} from 'react-native';
import {BionicText, type TextRange} from '../../../component/BionicText';
import type {Theme} from '../../../design-system/theme';
import {radius} from '../../../design-system/tokens';
import {useStyles} from '../../../design-system/useTheme';
import type {DocumentBlock} from '../../../domain/document';
import {getListNumber} from '../../../domain/listNumber';
import {type ReadingLayout, TEXT_MARGIN} from '../hooks/useReadingLayout';

const BULLET = '•';
const LIST_INDENT_EM = 1.7;

interface BlockTextProps {
  block: DocumentBlock;
  layout: ReadingLayout;
  highlight?: TextRange;
  isBookmarked?: boolean;
  /** Lays out only the text before this index. */
  textEnd?: number;
}

export function BlockText({block, layout, highlight, isBookmarked, textEnd}: BlockTextProps) {
  const styles = useStyles(createStyles);
  const {textStyle, paddingTop} = layout.rows[block.kind];
  const isListItem = block.kind === 'listItem';
  const listNumber = isListItem ? getListNumber(block.text) : '';
  const textStart = listNumber.length;
  const isNumberHighlighted = highlight !== undefined && highlight.start < textStart;

  return (
    <View style={[styles.row, {paddingTop}]}>
      <View style={[styles.column, {maxWidth: layout.columnWidth}]}>
        {isBookmarked && <View testID="bookmark-marker" style={styles.bookmarkMarker} />}
        {isListItem && (
          <Text
            aria-hidden={listNumber === ''}
            allowFontScaling={false}
            style={[
              textStyle,
              styles.listMarker,
              isNumberHighlighted && styles.highlight,
              {minWidth: textStyle.fontSize * LIST_INDENT_EM},
            ]}>
            {listNumber || BULLET}
          </Text>
        )}
        <BionicText
          testID={textEnd === undefined ? `block-${block.index}` : undefined}
          text={block.text.slice(textStart, textEnd)}
          highlight={
            highlight && {start: highlight.start - textStart, end: highlight.end - textStart}
          }
          // With any other strategy, Android breaks a text differently from its beginning alone.
          textBreakStrategy="simple"
          style={[textStyle, styles.text]}
        />
      </View>
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    row: {alignItems: 'center', paddingHorizontal: TEXT_MARGIN},
    column: {width: '100%', flexDirection: 'row', alignItems: 'flex-start'},
    text: {flex: 1, minWidth: 0, userSelect: 'none'},
    listMarker: {maxWidth: '50%', color: colors.textSecondary, userSelect: 'none'},
    highlight: {color: colors.text, backgroundColor: colors.highlight},
    bookmarkMarker: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: -TEXT_MARGIN / 2 - 2,
      width: 3,
      borderRadius: radius.pill,
      backgroundColor: colors.accent,
    },
  });
