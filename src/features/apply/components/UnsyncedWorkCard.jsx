import { useTranslation } from 'react-i18next';
import { Card, Icon, Row, Text } from '../../../components';

const iconsByKind = { forms: 'create-outline', uploads: 'images-outline' };

export function UnsyncedWorkCard({ unsyncedWork }) {
  const { t } = useTranslation();
  return (
    <Card variant="warning" gap="sm">
      <Text variant="overline" color="warning">
        {t('apply.drafts.notSynced')}
      </Text>
      {unsyncedWork.map(({ kind, count }) => (
        <Row key={kind} gap="sm">
          <Icon name={iconsByKind[kind]} size={18} color="warning" />
          <Text fill>{t(`apply.unsynced.${kind}`, { count })}</Text>
        </Row>
      ))}
    </Card>
  );
}
