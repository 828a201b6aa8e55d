import { useTranslation } from 'react-i18next';
import { Column, Text } from '../../../components';
import { localizeText } from '../../../i18n';

export function PickupDetails({ office }) {
  const { t } = useTranslation();
  return (
    <Column gap="none">
      <Text variant="bodyStrong">{localizeText(office.name)}</Text>
      {office.address ? <Text>{office.address}</Text> : null}
      <Text variant="bodySmall" color="textSecondary">
        {t('fulfilment.pickup.note')}
      </Text>
    </Column>
  );
}
