import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Column, IconTile, Row, Text } from '../../../components';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { formatDateTime } from '../../../utils/dates';
import { formatRupiah, joinWithDots } from '../../../utils/format';
import { getShortTypeName } from '../../applications/utils/getShortTypeName';
import { getDisplayedState } from '../../applications/utils/stages';

const tilesByState = {
  Returned: { icon: 'create-outline', tone: 'warning' },
  Approved: { icon: 'checkmark-circle-outline', tone: 'success' },
  AwaitingPayment: { icon: 'wallet-outline', tone: 'warning' },
  Paid: { icon: 'receipt-outline', tone: 'success' },
  Printed: { icon: 'print-outline', tone: 'info' },
  ReadyForPickup: { icon: 'qr-code-outline', tone: 'success' },
  Dispatched: { icon: 'bicycle-outline', tone: 'info' },
  Collected: { icon: 'checkmark-done-outline', tone: 'success' },
  Delivered: { icon: 'home-outline', tone: 'success' },
  Rejected: { icon: 'close-circle-outline', tone: 'danger' },
};

export function NotificationCard({ notification, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { at, fee, note, read, typeCode, typeName } = notification;
  const state = getDisplayedState(notification);
  const textKey = `notifications.states.${state}`;
  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        <IconTile {...tilesByState[state]} />
        <Column fill gap="xs">
          <Row gap="sm">
            <Text fill variant="subheading">
              {t(`${textKey}.title`)}
            </Text>
            {!read && <View style={styles.unreadDot} />}
          </Row>
          <Text numberOfLines={3}>
            {note
              ? `“${note}”`
              : t(`${textKey}.message`, { fee: formatRupiah(fee) })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinWithDots(
              getShortTypeName(typeName, typeCode),
              formatDateTime(at),
            )}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  unreadDot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
