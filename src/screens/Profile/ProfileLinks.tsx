import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { useProfile } from '../../libs/hooks/useProfile';
import { useUnreadCount } from '../../store/notifications.hooks';

export function ProfileLinks() {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { accountType, isModerator } = useProfile();
  const unreadCount = useUnreadCount();

  return (
    <View>
      {accountType === 'business' && (
        <ListRow
          icon="bar-chart-outline"
          title={t('links.businessReport')}
          onPress={() => navigation.navigate('BusinessReport')}
        />
      )}
      {isModerator && (
        <ListRow
          icon="shield-checkmark-outline"
          title={t('links.moderation')}
          onPress={() => navigation.navigate('Moderation')}
        />
      )}
      <ListRow
        icon="notifications-outline"
        title={t('links.notifications')}
        value={
          unreadCount > 0
            ? t('links.unreadCount', { count: unreadCount })
            : undefined
        }
        onPress={() => navigation.navigate('Inbox')}
      />
      <ListRow
        icon="radio-outline"
        title={t('links.nearbyAlerts')}
        onPress={() => navigation.navigate('NearbyAlerts')}
      />
      <ListRow
        icon="receipt-outline"
        title={t('links.returnHistory')}
        onPress={() => navigation.navigate('ReturnHistory')}
      />
      <ListRow
        icon="mail-outline"
        title={t('links.inspectorates')}
        onPress={() => navigation.navigate('Inspectorates')}
      />
      <ListRow
        icon="help-circle-outline"
        title={t('links.howItWorks')}
        onPress={() => navigation.navigate('HowItWorks')}
      />
    </View>
  );
}
