import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnreadCount } from '../../store/notifications.hooks';
import { IconButton } from '../IconButton';

export function InboxButton() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const count = useUnreadCount();

  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? t('unreadButton', { count }) : t('title')}
      badgeCount={count}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
