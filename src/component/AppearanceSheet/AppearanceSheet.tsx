import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useStyles, useTheme} from '../../design-system/useTheme';
import {DEFAULT_APPEARANCE} from '../../domain/settings';
import {useFormatters} from '../../i18n/useFormatters';
import {useSettings} from '../../store/AppContext';
import {BionicText} from '../BionicText';
import {BottomSheet} from '../BottomSheet';
import {Button} from '../Button';
import {useReadingTextStyle} from '../hooks/useReadingTextStyle';
import {createAppearanceStyles} from './appearanceStyles';
import {SettingSlider} from './SettingSlider';
import {SettingSwitch} from './SettingSwitch';
import {ThemeSelector} from './ThemeSelector';

const PREVIEW_HEIGHT = 84;
const MAX_PREVIEW_TO_WINDOW_HEIGHT = 0.2;

/** The height is fixed, so that a slider stays under the finger while the text grows. */
function AppearancePreview() {
  const {t} = useTranslation();
  const styles = useStyles(createAppearanceStyles);
  const textStyle = useReadingTextStyle();
  const height = Math.min(
    PREVIEW_HEIGHT * useTheme().textScale,
    MAX_PREVIEW_TO_WINDOW_HEIGHT * useWindowDimensions().height,
  );
  return (
    <ScrollView
      tabIndex={0}
      style={[styles.preview, {height}]}
      contentContainerStyle={styles.previewContent}>
      <BionicText testID="appearance-preview" text={t('appearance.preview')} style={textStyle} />
    </ScrollView>
  );
}

export function AppearanceSheet({isOpen, onClose}: {isOpen: boolean; onClose(): void}) {
  const {t} = useTranslation();
  const {formatNumber, formatPercentage} = useFormatters();
  const styles = useStyles(createAppearanceStyles);
  const updateSettings = useSettings(state => state.updateSettings);
  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('appearance.title')}
      pinnedContent={<AppearancePreview />}
      headerAction={
        <Button
          variant="text"
          isCompact
          label={t('appearance.reset')}
          narrowForm={{icon: 'restore', belowWidth: 310}}
          onPress={() => updateSettings(DEFAULT_APPEARANCE)}
        />
      }>
      <View style={styles.content}>
        <ThemeSelector />
        <SettingSlider name="bionicIntensity" formatValue={formatPercentage} />
        <SettingSlider
          name="fontSize"
          formatValue={value => t('appearance.points', {value: formatNumber(value)})}
        />
        <SettingSlider name="lineSpacing" formatValue={formatNumber} />
        <SettingSlider
          name="letterSpacing"
          formatValue={value => t('appearance.em', {value: formatNumber(value)})}
        />
      </View>
      <SettingSwitch name="dyslexiaFont" />
      <SettingSwitch name="lineFocus" description={t('appearance.lineFocusHint')} />
    </BottomSheet>
  );
}
