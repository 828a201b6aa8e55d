import { useTranslation } from 'react-i18next';
import {
  Card,
  Chevron,
  Chip,
  Column,
  DocumentIllustration,
  Row,
  Text,
} from '../../../components';
import { localizeText } from '../../../i18n';
import { joinWithDots } from '../../../utils/format';
import { FeeChip } from '../../catalog/components/FeeChip';
import { selectByReason } from '../../catalog/utils/selectByReason';

/** `existingState` is the state of the resident's open application or draft of this type. */
export function DocumentTypeCard({ documentType, existingState, onPress }) {
  const { t } = useTranslation();
  const { code, name, fee, serviceDays, requiredAttachments } = documentType;
  const attachmentLabels = selectByReason(requiredAttachments, 'new').map(
    ({ label }) => localizeText(label),
  );

  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        <DocumentIllustration code={code} />
        <Column fill gap="sm">
          <Column gap="none">
            {existingState && <ExistingLabel state={existingState} />}
            <Text variant="subheading">{localizeText(name)}</Text>
            <Row gap="xs">
              <Text fill variant="bodySmall" color="textSecondary">
                {joinWithDots(...attachmentLabels) ||
                  t('apply.attachments.emptyTitle')}
              </Text>
              {onPress && <Chevron />}
            </Row>
          </Column>
          <Row wrap gap="xs">
            <FeeChip fee={fee} />
            <Chip
              icon="time-outline"
              label={t('apply.types.serviceDays', { count: serviceDays })}
            />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

function ExistingLabel({ state }) {
  const { t } = useTranslation();
  const isDraft = state === 'Draft';
  return (
    <Text variant="overline" color={isDraft ? 'warning' : 'info'}>
      {t(isDraft ? 'domain.states.Draft' : 'apply.types.inProgress')}
    </Text>
  );
}
