import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, Chevron, Notice } from '../../../components';
import { joinWithDots } from '../../../utils/format';
import { DocumentSummary } from '../../applications/components/DocumentSummary';
import { getShortTypeName } from '../../applications/utils/getShortTypeName';

export function DeletionBlockers({ blockers }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        tone="warning"
        icon="hourglass-outline"
        title={t('privacy.deletion.blockedTitle')}
        message={t('privacy.deletion.blockedMessage', {
          count: blockers.length,
        })}
      />
      {blockers.map(blocker => (
        <BlockerCard key={blocker.applicationId} blocker={blocker} />
      ))}
    </>
  );
}

function BlockerCard({ blocker }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { applicationId, reference, typeCode, typeName, paymentStatus } =
    blocker;
  const cause = t(`privacy.deletion.causes.${paymentStatus ?? 'open'}`);
  return (
    <Card
      onPress={() =>
        navigation.navigate('ApplicationDetail', { applicationId })
      }
    >
      <DocumentSummary
        code={typeCode}
        title={getShortTypeName(typeName, typeCode)}
        subtitle={joinWithDots(reference, cause)}
        trailing={<Chevron />}
      />
    </Card>
  );
}
