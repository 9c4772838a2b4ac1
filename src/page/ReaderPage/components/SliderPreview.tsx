import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layoutStyles} from '../../../component/styles/layoutStyles';
import {Text} from '../../../component/Text';
import {useStyles} from '../../../design-system/useTheme';
import type {Outline} from '../../../domain/documentContent';
import {findIndexByWord} from '../../../domain/position';
import {useFormatProgress} from '../hooks/ReaderContext';
import {createToolbarStyles} from '../styles/toolbarStyles';

export function SliderPreview({outline, wordIndex}: {outline: Outline; wordIndex: number}) {
  const {t} = useTranslation();
  const styles = useStyles(createToolbarStyles);
  const formatProgress = useFormatProgress();
  const heading = outline.headings[findIndexByWord(outline.headings, wordIndex)];
  const page = outline.pages[findIndexByWord(outline.pages, wordIndex)];
  const title = heading?.title ?? (page && t('reader.page', {page: page.pageNumber}));
  return (
    <View testID="slider-preview" style={styles.preview}>
      {title !== undefined && (
        <Text
          variant="label"
          color="background"
          numberOfLines={2}
          style={layoutStyles.centeredText}>
          {title}
        </Text>
      )}
      <Text variant="bodyStrong" color="background">
        {formatProgress(wordIndex)}
      </Text>
    </View>
  );
}
