import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStyles} from '../../design-system/useTheme';
import {getStepIndex, getStepValue, SETTING_RANGES} from '../../domain/settings';
import {useSettings} from '../../store/AppContext';
import {IconButton} from '../IconButton';
import {Slider} from '../Slider';
import {layoutStyles} from '../styles/layoutStyles';
import {Text} from '../Text';
import {createAppearanceStyles} from './appearanceStyles';

interface SettingSliderProps {
  name: 'bionicIntensity' | 'fontSize' | 'lineSpacing' | 'letterSpacing';
  formatValue(value: number): string;
}

export function SettingSlider({name, formatValue}: SettingSliderProps) {
  const {t} = useTranslation();
  const styles = useStyles(createAppearanceStyles);
  const value = useSettings(state => state[name]);
  const updateSettings = useSettings(state => state.updateSettings);
  const range = SETTING_RANGES[name];
  const stepIndex = getStepIndex(range, value);
  const label = t(`appearance.${name}`);

  const selectStep = (index: number) => updateSettings({[name]: getStepValue(range, index)});

  return (
    <View>
      <View aria-hidden style={styles.sliderLabels}>
        <Text variant="label" style={layoutStyles.fill}>
          {label}
        </Text>
        <Text variant="label" color="textSecondary">
          {formatValue(value)}
        </Text>
      </View>
      <View style={styles.sliderRow}>
        <IconButton
          icon="minus"
          iconSize={20}
          label={t('common.decrease', {label})}
          disabled={value <= range.min}
          onPress={() => selectStep(stepIndex - 1)}
        />
        <Slider
          label={label}
          valueText={formatValue(value)}
          stepIndex={stepIndex}
          stepCount={getStepIndex(range, range.max)}
          onChange={selectStep}
          onAdjust={direction => selectStep(stepIndex + direction)}
        />
        <IconButton
          icon="plus"
          iconSize={20}
          label={t('common.increase', {label})}
          disabled={value >= range.max}
          onPress={() => selectStep(stepIndex + 1)}
        />
      </View>
    </View>
  );
}
