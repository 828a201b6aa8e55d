import { useTranslation } from 'react-i18next';
import { Card, Row, SegmentedProgress, Text } from '../../../components';
import { formatDateTime, formatShortDate } from '../../../utils/dates';
import { joinWithDots } from '../../../utils/format';
import { useEstimates } from '../hooks/useEstimates';
import { getShortTypeName } from '../utils/getShortTypeName';
import { countCompletedSteps, isOpen, STEP_COUNT } from '../utils/stages';
import { DocumentSummary } from './DocumentSummary';
import { StateChip } from './StateChip';

/** Shows an ApplicationSummary row. `subtitle` defaults to its reason and date. */
export function ApplicationCard({ application, subtitle, onPress }) {
  const { t } = useTranslation();
  const estimates = useEstimates(application);
  return (
    <Card onPress={onPress}>
      <DocumentSummary
        code={application.typeCode}
        title={getShortTypeName(application.typeName, application.typeCode)}
        subtitle={subtitle ?? formatSubtitle(application, t)}
        trailing={<StateChip application={application} />}
      />
      {isOpen(application) && (
        <SegmentedProgress
          filledCount={countCompletedSteps(application)}
          segmentCount={STEP_COUNT}
        />
      )}
      {estimates.length > 0 && (
        <Row wrap rowGap="xs" justify="space-between">
          {estimates.map(({ icon, text }) => (
            <Text key={icon} variant="caption" color="textSecondary">
              {text}
            </Text>
          ))}
        </Row>
      )}
    </Card>
  );
}

function formatSubtitle({ childName, reason, submittedAt, updatedAt }, t) {
  if (!submittedAt) {
    const time = formatDateTime(updatedAt);
    return joinWithDots(childName, t('applications.edited', { time }));
  }
  return joinWithDots(
    childName || t(`domain.reasons.${reason}`),
    formatShortDate(submittedAt),
  );
}
