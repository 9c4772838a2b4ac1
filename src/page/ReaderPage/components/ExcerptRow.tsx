import {type ReactNode, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Text as NativeText, View} from 'react-native';
import {layoutStyles} from '../../../component/styles/layoutStyles';
import {Text} from '../../../component/Text';
import {Touchable} from '../../../component/Touchable';
import {useStyles} from '../../../design-system/useTheme';
import type {Outline} from '../../../domain/documentContent';
import {getExcerpt} from '../domain/getExcerpt';
import {findIndexByBlock, type ReaderPosition} from '../domain/readerPosition';
import {useFormatProgress} from '../hooks/ReaderContext';
import {createSheetStyles} from '../styles/sheetStyles';

interface ExcerptRowProps {
  position: ReaderPosition;
  outline: Outline;
  /** Highlights `position.range`. */
  isMatch?: boolean;
  onPress(): void;
  /** A trailing control. */
  children?: ReactNode;
}

/** A search match or a bookmark: its chapter, its percentage and the text around it. */
export function ExcerptRow({position, outline, isMatch, onPress, children}: ExcerptRowProps) {
  const {t} = useTranslation();
  const styles = useStyles(createSheetStyles);
  const formatProgress = useFormatProgress();
  const {block, range, wordIndex} = position;
  const {before, focus, after} = useMemo(() => getExcerpt(block.text, range), [block, range]);
  const heading = outline.headings[findIndexByBlock(outline.headings, block)];
  const page = block.pageNumber === null ? null : t('reader.page', {page: block.pageNumber});
  const title = page ?? heading?.title;

  return (
    <View style={styles.excerptRow}>
      <Touchable testID="excerpt" onPress={onPress} style={styles.excerptButton}>
        <View style={styles.excerptHeader}>
          <Text variant="captionStrong" color="accent">
            {formatProgress(wordIndex)}
          </Text>
          {title !== undefined && (
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={layoutStyles.fill}>
              {title}
            </Text>
          )}
        </View>
        <Text color="readingText" numberOfLines={3} style={styles.excerpt}>
          {before}
          <NativeText style={isMatch && styles.match}>{focus}</NativeText>
          {after}
        </Text>
      </Touchable>
      {children}
    </View>
  );
}
