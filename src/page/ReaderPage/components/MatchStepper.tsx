import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAnnouncement} from '../../../component/hooks/useAnnouncement';
import {IconButton} from '../../../component/IconButton';
import {Text} from '../../../component/Text';
import {useStyles} from '../../../design-system/useTheme';
import {getPositionAtRange} from '../domain/readerPosition';
import type {SearchMatch} from '../domain/searchDocument';
import {useReader, useReaderSession} from '../hooks/ReaderContext';
import {createToolbarStyles} from '../styles/toolbarStyles';

/** Steps through `matches` while one of them is highlighted. */
export function MatchStepper({matches}: {matches: SearchMatch[]}) {
  const {t} = useTranslation();
  const styles = useStyles(createToolbarStyles);
  const {jumpToMatch, clearHighlight} = useReaderSession().reader.getState();
  const highlightedRange = useReader(state => state.highlight?.position.range);
  const index = matches.findIndex(match => match.range === highlightedRange);
  const label = t('reader.search.matchNumber', {number: index + 1, total: matches.length});
  useAnnouncement(index === -1 ? null : label);

  const getStepProps = (match: SearchMatch | undefined) => ({
    disabled: match === undefined,
    onPress: () => match && jumpToMatch(getPositionAtRange(match.block, match.range)),
  });

  if (index === -1) {
    return null;
  }
  return (
    <View style={styles.pill}>
      <IconButton
        icon="chevron-up"
        label={t('reader.search.previous')}
        {...getStepProps(matches[index - 1])}
      />
      <Text variant="barLabel">{label}</Text>
      <IconButton
        icon="chevron-down"
        label={t('reader.search.next')}
        {...getStepProps(matches[index + 1])}
      />
      <IconButton
        icon="close"
        iconSize={18}
        color="textSecondary"
        label={t('reader.search.close')}
        onPress={clearHighlight}
      />
    </View>
  );
}
