import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {motionMs} from '../../design-system/tokens';
import {useStyles} from '../../design-system/useTheme';
import {useSettings} from '../../store/AppContext';
import {layoutStyles} from '../styles/layoutStyles';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {createAppearanceStyles, SWITCH_THUMB_TRAVEL} from './appearanceStyles';

interface SettingSwitchProps {
  name: 'dyslexiaFont' | 'lineFocus';
  description?: string;
}

/** The whole row is the switch, which makes a large target and one screen reader element. */
export function SettingSwitch({name, description}: SettingSwitchProps) {
  const {t} = useTranslation();
  const styles = useStyles(createAppearanceStyles);
  const isOn = useSettings(state => state[name]);
  const updateSettings = useSettings(state => state.updateSettings);
  const label = t(`appearance.${name}`);
  const thumbOffset = isOn ? SWITCH_THUMB_TRAVEL : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(thumbOffset, {duration: motionMs.fast})}],
  }));

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={label}
      accessibilityHint={description}
      onPress={() => updateSettings({[name]: !isOn})}
      style={styles.switchRow}>
      <View style={layoutStyles.fill}>
        <Text variant="label" style={name === 'dyslexiaFont' && styles.dyslexiaLabel}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      <View style={[styles.switchTrack, isOn && styles.switchTrackOn]}>
        <Animated.View style={[styles.switchThumb, isOn && styles.switchThumbOn, thumbStyle]} />
      </View>
    </Touchable>
  );
}
