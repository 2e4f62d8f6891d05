import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { DataExportRow } from '../../components/profile/DataExportRow';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { spacing } from '../../libs/theme';
import type { RootScreenProps } from '../../navigation/routes.types';
import { ContactRow } from './ContactRow';
import { PreferenceRows } from './PreferenceRows';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { t } = useTranslation(['profile', 'legal']);

  return (
    <Screen
      isScrollable
      header={
        <Header
          title={t('settings.title')}
          onLeadingPress={navigation.goBack}
        />
      }
      contentStyle={styles.content}
    >
      <View>
        <SectionTitle title={t('settings.sections.app')} />
        <PreferenceRows />
      </View>
      <View>
        <SectionTitle title={t('settings.sections.account')} />
        <ListRow
          icon="notifications-outline"
          title={t('settings.notifications')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon="ban-outline"
          title={t('settings.blockedUsers')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <DataExportRow />
      </View>
      <View>
        <SectionTitle title={t('settings.sections.about')} />
        <ListRow
          icon="document-text-outline"
          title={t('legal:terms.title')}
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
        <ListRow
          icon="lock-closed-outline"
          title={t('legal:privacy.title')}
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
        <ListRow
          icon="ribbon-outline"
          title={t('legal:licences.title')}
          onPress={() => navigation.navigate('Licences')}
        />
        <ContactRow />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
