import {LegendList} from '@legendapp/list/react-native';
import {useTranslation} from 'react-i18next';
import {StatusView} from '../../../component/StatusView';
import {layoutStyles} from '../../../component/styles/layoutStyles';
import {Text} from '../../../component/Text';
import {Touchable} from '../../../component/Touchable';
import {spacing} from '../../../design-system/tokens';
import {useStyles, useTheme} from '../../../design-system/useTheme';
import type {OutlineHeading} from '../../../domain/documentContent';
import type {JumpTarget} from '../domain/createReaderStore';
import {toJumpTarget} from '../domain/outlineNavigation';
import {findIndexByBlock} from '../domain/readerPosition';
import {useFormatProgress, usePosition} from '../hooks/ReaderContext';
import {createSheetStyles} from '../styles/sheetStyles';

const MAX_INDENT_COUNT = 3;
/** Where the current chapter opens, from 0 (top of the list) to 1 (bottom). */
const CURRENT_ROW_POSITION = 0.3;

interface HeadingListProps {
  headings: OutlineHeading[];
  onSelect(target: JumpTarget): void;
}

export function HeadingList({headings, onSelect}: HeadingListProps) {
  const {t} = useTranslation();
  const styles = useStyles(createSheetStyles);
  const {typography} = useTheme();
  const formatProgress = useFormatProgress();
  const currentIndex = findIndexByBlock(headings, usePosition().block);

  if (headings.length === 0) {
    return (
      <StatusView
        icon="format-list-bulleted"
        title={t('reader.noHeadingsTitle')}
        message={t('reader.noHeadingsMessage')}
      />
    );
  }

  const topLevel = headings.reduce((level, heading) => Math.min(level, heading.level), Infinity);

  function renderHeading({item: heading, index}: {item: OutlineHeading; index: number}) {
    const isCurrent = index === currentIndex;
    const percentage = formatProgress(heading.firstWordIndex);
    const labelKey = isCurrent ? 'reader.currentChapter' : 'reader.chapterPosition';
    const indentCount = Math.min(heading.level - topLevel, MAX_INDENT_COUNT);
    return (
      <Touchable
        aria-label={t(labelKey, {title: heading.title, percentage})}
        onPress={() => onSelect(toJumpTarget(heading))}

        style={[
          styles.headingRow,
          isCurrent && styles.currentHeadingRow,
          {paddingLeft: spacing.lg * (1 + indentCount)},
        ]}>
        <Text
          variant={isCurrent ? 'bodyStrong' : 'body'}
          color={isCurrent ? 'accent' : 'text'}
          numberOfLines={3}
          style={layoutStyles.fill}>
          {heading.title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {percentage}
        </Text>
      </Touchable>
    );
  }

  return (
    <LegendList
      data={headings}
      extraData={currentIndex}
      keyExtractor={heading => String(heading.blockIndex)}
      renderItem={renderHeading}
      recycleItems={false}
      estimatedItemSize={typography.body.lineHeight + 2 * spacing.md}
      initialScrollIndex={{index: Math.max(0, currentIndex), viewPosition: CURRENT_ROW_POSITION}}
      style={layoutStyles.fill}
    />
  );
}
