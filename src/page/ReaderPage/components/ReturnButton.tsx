import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../component/Button';
import {IconButton} from '../../../component/IconButton';
import {useStyles} from '../../../design-system/useTheme';
import {useFormatProgress, useReader, useReaderSession} from '../hooks/ReaderContext';
import {createToolbarStyles} from '../styles/toolbarStyles';

/** Offers the way back after a jump. */
export function ReturnButton() {
  const {t} = useTranslation();
  const styles = useStyles(createToolbarStyles);
  const formatProgress = useFormatProgress();
  const {jumpBack, clearReturnPosition} = useReaderSession().reader.getState();
  const returnPosition = useReader(state => state.returnPosition);
  return (
    returnPosition && (
      <View style={styles.pill}>
        <Button
          variant="text"
          isCompact
          icon="arrow-u-left-top"
          label={t('reader.returnTo', {percentage: formatProgress(returnPosition.wordIndex)})}
          onPress={jumpBack}
          style={styles.pillButton}
        />
        <IconButton
          icon="close"
          iconSize={18}
          color="textSecondary"
          label={t('reader.stayHere')}
          onPress={clearReturnPosition}
        />
      </View>
    )
  );
}
