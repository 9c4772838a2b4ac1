import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AdSlot} from '../../component/AdSlot';
import {AppearanceSheet} from '../../component/AppearanceSheet/AppearanceSheet';
import {GroupRow} from '../../component/GroupRow';
import {InfoRow} from '../../component/InfoRow';
import {RowGroup} from '../../component/RowGroup';
import {Screen} from '../../component/Screen';
import {layoutStyles} from '../../component/styles/layoutStyles';
import {TabHeader} from '../../component/TabHeader';
import {spacing} from '../../design-system/tokens';
import {APP_VERSION} from '../../domain/appVersion';
import {useSettings} from '../../store/AppContext';
import {LanguageSheet} from './components/LanguageSheet';
import {PurchaseRows} from './components/PurchaseRows';
import {LANGUAGE_NAMES} from './domain/languageNames';

export function SettingsPage() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const language = useSettings(state => state.language);
  const themeName = useSettings(state => state.theme);
  const [openSheet, setOpenSheet] = useState<'language' | 'appearance' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen hasBottomInset={false}>
      <ScrollView>
        <TabHeader title={t('tabs.settings')} />
        <View style={[layoutStyles.column, styles.groups]}>
          <RowGroup>
            <GroupRow
              icon="translate"
              label={t('settings.language')}
              value={
                language === 'auto' ? t('settings.automaticLanguage') : LANGUAGE_NAMES[language]
              }
              onPress={() => setOpenSheet('language')}
            />
            <GroupRow
              icon="format-size"
              label={t('appearance.title')}
              value={t(`appearance.themes.${themeName}`)}
              onPress={() => setOpenSheet('appearance')}
            />
          </RowGroup>
          <PurchaseRows />
          <RowGroup>
            <InfoRow
              icon="shield-lock-outline"
              title={t('settings.privacyTitle')}
              message={t('settings.privacyMessage')}
            />
          </RowGroup>
          <RowGroup>
            <GroupRow
              icon="information-outline"
              label={t('about.title')}
              value={APP_VERSION}
              onPress={() => navigation.navigate('About')}
            />
          </RowGroup>
        </View>
      </ScrollView>
      <AdSlot placement="settings" />
      <LanguageSheet isOpen={openSheet === 'language'} onClose={closeSheet} />
      <AppearanceSheet isOpen={openSheet === 'appearance'} onClose={closeSheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({groups: {gap: spacing.lg, paddingBottom: spacing.lg}});
