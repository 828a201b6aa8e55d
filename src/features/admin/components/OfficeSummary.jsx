import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Divider,
  Icon,
  ListRow,
  Row,
  Text,
} from '../../../components';
import { localizeText } from '../../../i18n';
import { timeZones } from '../utils/officeValues';

export function OfficeSummary({ office, onEdit }) {
  const { t } = useTranslation();
  const timeZone = timeZones[office.timeZone];
  return (
    <Card>
      <ListRow
        icon="business-outline"
        title={localizeText(office.name)}
        subtitle={localizeText(office.regency)}
      />
      <Divider />
      <DetailLine icon="location-outline" text={office.address} />
      <DetailLine icon="call-outline" text={office.phone} />
      <DetailLine icon="mail-outline" text={office.email} />
      <DetailLine
        icon="globe-outline"
        text={`${timeZone.name} (${timeZone.offset})`}
      />
      <Button
        isCompact
        variant="secondary"
        icon="create-outline"
        label={t('admin.office.editDetails')}
        onPress={onEdit}
      />
    </Card>
  );
}

function DetailLine({ icon, text }) {
  if (!text) return null;
  return (
    <Row align="flex-start">
      <Icon name={icon} size={18} color="textSecondary" />
      <Text fill>{text}</Text>
    </Row>
  );
}
