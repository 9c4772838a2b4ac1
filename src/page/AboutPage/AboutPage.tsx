import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {InfoRow} from '../../component/InfoRow';
import {PageIllustration} from '../../component/PageIllustration';
import {RowGroup} from '../../component/RowGroup';
import {Screen} from '../../component/Screen';
import {layoutStyles} from '../../component/styles/layoutStyles';
import {Text} from '../../component/Text';
import {TopBar} from '../../component/TopBar';
import {spacing} from '../../design-system/tokens';
import {APP_VERSION} from '../../domain/appVersion';
import {LicenseRows} from './components/LicenseRows';

function Section({title, children}: {title: string; children: ReactNode}) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="bodyStrong" color="textSecondary" style={styles.inset}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function AboutPage() {
  const {t} = useTranslation();
  return (
    <Screen>
      <TopBar title={t('about.title')} />
      <ScrollView contentContainerStyle={[layoutStyles.column, styles.content]}>
        <View style={styles.identity}>
          <PageIllustration size={112} />
          <Text variant="largeTitle">{t('about.appName')}</Text>
          <Text variant="label" color="textSecondary">
            {t('about.version', {version: APP_VERSION})}
          </Text>
        </View>
        <Section title={t('about.modesTitle')}>
          <RowGroup>
            <InfoRow
              icon="format-bold"
              title={t('about.emphasisTitle')}
              message={t('about.emphasisMessage')}
            />
            <InfoRow
              icon="play-circle-outline"
              title={t('about.rsvpTitle')}
              message={t('about.rsvpMessage')}
            />
          </RowGroup>
          <Text variant="caption" color="textSecondary" style={styles.inset}>
            {t('about.modesNote')}
          </Text>
        </Section>
        <Section title={t('about.licensesTitle')}>
          <LicenseRows />
        </Section>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.xl, paddingBottom: spacing.xl},
  identity: {alignItems: 'center'},
  section: {gap: spacing.sm},
  inset: {paddingHorizontal: spacing.xs},
});
