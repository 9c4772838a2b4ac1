import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Pressable} from 'react-native-gesture-handler';
import {Icon} from '../../../component/Icon';
import {Text} from '../../../component/Text';
import {useStyles} from '../../../design-system/useTheme';
import {createRowStyles} from '../styles/rowStyles';

interface SwipeActionsProps {
  canRename: boolean;
  onSelect(action: 'rename' | 'delete'): void;
}

/** Hidden from screen readers, which have the row's accessibility actions and its menu. */
export function SwipeActions({canRename, onSelect}: SwipeActionsProps) {
  const {t} = useTranslation();
  const styles = useStyles(createRowStyles);
  return (
    <View aria-hidden style={styles.swipeActions}>
      {canRename && (
        <Pressable
          testID="swipe-rename"
          tabIndex={-1}
          onPress={() => onSelect('rename')}
          style={({pressed}) => [styles.swipeAction, pressed && styles.pressed]}>
          <Icon name="pencil-outline" />
          <Text variant="barLabel">{t('library.rename')}</Text>
        </Pressable>
      )}
      <Pressable
        testID="swipe-delete"
        tabIndex={-1}
        onPress={() => onSelect('delete')}
        style={({pressed}) => [styles.swipeAction, styles.deleteAction, pressed && styles.pressed]}>
        <Icon name="trash-can-outline" color="onAccent" />
        <Text variant="barLabel" color="onAccent">
          {t('common.delete')}
        </Text>
      </Pressable>
    </View>
  );
}
