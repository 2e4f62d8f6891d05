import type { NotificationKind } from '@kapsel/domain/notifications';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { NotificationPermissionNotice } from '../../components/notifications/NotificationPermissionNotice';
import { useNotificationSettings } from '../../components/notifications/useNotificationSettings';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SwitchRow } from '../../components/SwitchRow';
import { useIsOnline } from '../../libs/hooks/useIsOnline';
import { useProfile } from '../../libs/hooks/useProfile';
import { spacing } from '../../libs/theme';
import type { RootScreenProps } from '../../navigation/routes.types';
import { NOTIFICATION_APPEARANCE } from './notificationAppearance';

const SECTIONS = [
  {
    name: 'handover',
    kinds: ['message_received', 'package_picked_up', 'reservation_timed_out'],
  },
  {
    name: 'giving',
    kinds: [
      'package_reserved',
      'reservation_cancelled',
      'package_missing',
      'package_expired',
      'package_hidden',
    ],
  },
  { name: 'collecting', kinds: ['package_cancelled', 'nearby_package'] },
] as const satisfies { name: string; kinds: NotificationKind[] }[];

export function NotificationSettingsScreen({
  navigation,
}: RootScreenProps<'NotificationSettings'>) {
  const { t } = useTranslation(['notifications', 'common']);
  const { email, isEmailFallbackEnabled } = useProfile();
  const settings = useNotificationSettings();
  const isOnline = useIsOnline();

  return (
    <Screen
      isScrollable
      header={
        <>
          <Header
            title={t('settings.title')}
            onLeadingPress={navigation.goBack}
          />
          <OfflineBanner message={t('settings.offline')} />
        </>
      }
    >
      <NotificationPermissionNotice />
      <View>
        <ListRow
          icon="navigate-circle-outline"
          title={t('settings.nearbyAlerts')}
          subtitle={t('settings.nearbyAlertsHint')}
          onPress={() => navigation.navigate('NearbyAlerts')}
        />
        <SwitchRow
          icon="mail-outline"
          title={t('settings.email')}
          subtitle={t('settings.emailHint', { email })}
          value={isEmailFallbackEnabled}
          onValueChange={settings.setEmailFallbackEnabled}
          isDisabled={!isOnline}
        />
        <AppText variant="footnote" tone="muted" style={styles.section}>
          {t('settings.deliveryHint')}
        </AppText>
      </View>
      {SECTIONS.map(({ name, kinds }) => (
        <View key={name} style={styles.section}>
          <SectionTitle title={t(`settings.sections.${name}`)} />
          {kinds.map(kind => (
            <SwitchRow
              key={kind}
              icon={NOTIFICATION_APPEARANCE[kind].icon}
              title={t(`settings.kinds.${kind}`)}
              value={settings.isKindEnabled(kind)}
              onValueChange={isEnabled =>
                settings.setKindEnabled(kind, isEnabled)
              }
              isDisabled={!isOnline}
            />
          ))}
        </View>
      ))}
      <AppText variant="footnote" tone="muted">
        {t('settings.mutedHint')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
});
