import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../../component/Button';
import {Text} from '../../../component/Text';
import type {Theme} from '../../../design-system/theme';
import {spacing} from '../../../design-system/tokens';
import {useStyles} from '../../../design-system/useTheme';
import type {DocumentBlock} from '../../../domain/document';
import {getPositionAtWord} from '../domain/readerPosition';
import {useReader, useReaderSession} from '../hooks/ReaderContext';
import type {ReadingLayout} from '../hooks/useReadingLayout';

/** Clears the toolbar and the controls that float above it. */
const TOOLBAR_CLEARANCE = 176;

interface ClosingMarkProps {
  lastBlock: DocumentBlock;
  layout: ReadingLayout;
  /** A document that does not scroll needs a button to reach 100 %. */
  isScrollable: boolean;
}

export function ClosingMark({lastBlock, layout, isScrollable}: ClosingMarkProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {content, reader} = useReaderSession();
  const isFinished = useReader(state => (state.position?.wordIndex ?? 0) >= content.wordCount - 1);
  const {bottom} = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  // With Line focus, the last line must be able to scroll up into the band.
  const minHeight = layout.hasLineFocus ? height - layout.readingLineTop - spacing.xxxl : 0;

  return (
    <View style={[styles.container, {minHeight, paddingBottom: bottom + TOOLBAR_CLEARANCE}]}>
      <View style={styles.mark}>
        <View style={styles.rule} />
        <Text variant="caption" color="textSecondary">
          {t('reader.end')}
        </Text>
        <View style={styles.rule} />
      </View>
      {!isScrollable && !isFinished && (
        <Button
          variant="text"
          isCompact
          icon="check"
          label={t('reader.markFinished')}
          onPress={() => reader.getState().trackPosition(getPositionAtWord(lastBlock, Infinity))}
        />
      )}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    container: {
      alignItems: 'center',
      gap: spacing.sm,
      paddingTop: spacing.xxxl,
      paddingHorizontal: spacing.xl,
    },
    mark: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    rule: {width: spacing.xxxl, height: 1, backgroundColor: colors.outline},
  });
