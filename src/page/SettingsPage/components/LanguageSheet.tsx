import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BottomSheet} from '../../../component/BottomSheet';
import {Icon} from '../../../component/Icon';
import {ListRow, type ListRowProps} from '../../../component/ListRow';
import {LANGUAGES, type LanguageSetting} from '../../../domain/settings';
import {resolveLanguage} from '../../../i18n/resolveLanguage';
import {useObservable, useServices, useSettings} from '../../../store/AppContext';
import {LANGUAGE_NAMES} from '../domain/languageNames';

export function LanguageSheet({isOpen, onClose}: {isOpen: boolean; onClose(): void}) {
  const {t} = useTranslation();
  const {languageTags} = useObservable(useServices().locale);
  const selectedLanguage = useSettings(state => state.language);
  const updateSettings = useSettings(state => state.updateSettings);

  function renderOption(language: LanguageSetting, props: ListRowProps) {
    const isSelected = language === selectedLanguage;
    return (
      <ListRow
        key={language}
        role="radio"
        aria-checked={isSelected}
        onPress={() => {
          updateSettings({language});
          onClose();
        }}
        {...props}>
        {isSelected && <Icon name="check" color="accent" />}
      </ListRow>
    );
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={t('settings.language')}>
      <View role="radiogroup" aria-label={t('settings.language')}>
        {renderOption('auto', {
          label: t('settings.automaticLanguage'),
          description: LANGUAGE_NAMES[resolveLanguage('auto', languageTags)],
        })}
        {LANGUAGES.map(language =>
          renderOption(language, {
            label: LANGUAGE_NAMES[language],
            accessibilityLanguage: language,
          }),
        )}
      </View>
    </BottomSheet>
  );
}
