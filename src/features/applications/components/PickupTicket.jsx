import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Card, Column, Heading, Text } from '../../../components';
import { createThemedStyles, radius } from '../../../theme';
import { formatInGroups } from '../../../utils/format';
import { useRaisedBrightness } from '../hooks/useRaisedBrightness';
import { PICKUP_QR_PREFIX } from '../utils/pickupQrPrefix';
import { OfficeRows } from './OfficeRows';
import { TicketDivider } from './TicketDivider';

const QR_SIZE = 208;
const QR_QUIET_ZONE = 24;

export function PickupTicket({ pickupCode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  useRaisedBrightness();
  return (
    <Card>
      <Column align="center">
        <Column gap="xs">
          <Heading variant="title" align="center">
            {t('applications.pickup.heading')}
          </Heading>
          <Text color="textSecondary" align="center">
            {t('applications.pickup.instruction')}
          </Text>
        </Column>
        {/* Scanners expect black on white, so the code ignores the theme. */}
        <View
          accessible
          role="img"
          aria-label={t('applications.pickup.qrCode')}
          style={styles.qrFrame}
        >
          <QRCode
            value={PICKUP_QR_PREFIX + pickupCode}
            size={QR_SIZE}
            quietZone={QR_QUIET_ZONE}
          />
        </View>
        <Text selectable variant="display" align="center" style={styles.code}>
          {formatInGroups(pickupCode)}
        </Text>
      </Column>
      <TicketDivider />
      <OfficeRows />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  qrFrame: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  code: { letterSpacing: 4 },
}));
