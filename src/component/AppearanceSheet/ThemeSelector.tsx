import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {THEME_COLORS} from '../../design-system/tokens';
import {useStyles, useTheme} from '../../design-system/useTheme';
import {THEME_NAMES} from '../../domain/settings';
import {useSettings} from '../../store/AppContext';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {createAppearanceStyles} from './appearanceStyles';

export function ThemeSelector() {
  const {t} = useTranslation();
  const styles = useStyles(createAppearanceStyles);
  const currentName = useTheme().name;
  const updateSettings = useSettings(state => state.updateSettings);
  return (
    <View role="radiogroup" aria-label={t('appearance.theme')} style={styles.themeRow}>
      {THEME_NAMES.map(name => {
        const isSelected = name === currentName;
        const {background, text} = THEME_COLORS[name];
        const label = t(`appearance.themes.${name}`);
        return (
          <Touchable
            key={name}
            role="radio"
            aria-checked={isSelected}
            aria-label={label}
            onPress={() => updateSettings({theme: name})}
            style={[
              styles.themeOption,
              isSelected && styles.selectedThemeOption,
              {backgroundColor: background},
            ]}>
            <Text variant="documentTitle" style={{color: text}}>
              {t('appearance.themeSample')}
            </Text>
            <View style={styles.themeLabel}>
              {isSelected && <Icon name="check" size={14} />}
              <Text variant="barLabel" style={{color: text}}>
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
