import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {Button} from '../../../component/Button';
import {IconButton} from '../../../component/IconButton';
import {useTheme} from '../../../design-system/useTheme';

/** In points at the default text size. Below it, the title and the label may not share a line. */
const MIN_WIDTH_FOR_LABEL = 380;

export function AddButton({onPress}: {onPress(): void}) {
  const {t} = useTranslation();
  const {colors, textScale} = useTheme();
  const hasLabel = useWindowDimensions().width / textScale >= MIN_WIDTH_FOR_LABEL;
  const props = {icon: 'plus', label: t('library.add'), onPress} as const;
  return hasLabel ? (
    <Button {...props} isCompact />
  ) : (
    <IconButton {...props} color="onAccent" style={{backgroundColor: colors.accent}} />
  );
}
