import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components';
import { useNotifications } from '../hooks/useNotifications';

export function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useNotifications().data?.pages[0].unreadCount ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      label={t('notifications.open', { count: unreadCount })}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
