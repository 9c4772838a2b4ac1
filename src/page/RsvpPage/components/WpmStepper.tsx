import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../component/IconButton';
import {ADJUST_ACTIONS, getAdjustDirection} from '../../../component/Slider';
import {Text} from '../../../component/Text';
import {useStyles} from '../../../design-system/useTheme';
import {getStepIndex, getStepValue, SETTING_RANGES} from '../../../domain/settings';
import {useSettings, useStores} from '../../../store/AppContext';
import {useRepeatWhileHeld} from '../hooks/useRepeatWhileHeld';
import {createControlStyles} from '../styles/controlStyles';

const RANGE = SETTING_RANGES.rsvpWpm;

export function WpmStepper() {
  const {t} = useTranslation();
  const styles = useStyles(createControlStyles);
  const {settings} = useStores();
  const wpm = useSettings(state => state.rsvpWpm);

  function stepWpm(direction: 1 | -1): void {
    const {rsvpWpm, updateSettings} = settings.getState();
    updateSettings({rsvpWpm: getStepValue(RANGE, getStepIndex(RANGE, rsvpWpm) + direction)});
  }

  const decreaseHandlers = useRepeatWhileHeld(() => stepWpm(-1), wpm > RANGE.min);
  const increaseHandlers = useRepeatWhileHeld(() => stepWpm(1), wpm < RANGE.max);

  return (
    <View style={styles.stepper}>
      <IconButton icon="minus" label={t('rsvp.slower')} {...decreaseHandlers} />
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('rsvp.speed')}
        aria-valuemin={RANGE.min}
        aria-valuemax={RANGE.max}
        aria-valuenow={wpm}
        aria-valuetext={t('rsvp.speedValue', {wpm})}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={event => stepWpm(getAdjustDirection(event))}
        style={styles.stepperValue}>
        <Text variant="bodyStrong" style={styles.digits}>
          {wpm}
        </Text>
        <Text variant="barLabel" color="textSecondary">
          {t('rsvp.speedUnit')}
        </Text>
      </View>
      <IconButton icon="plus" label={t('rsvp.faster')} {...increaseHandlers} />
    </View>
  );
}
