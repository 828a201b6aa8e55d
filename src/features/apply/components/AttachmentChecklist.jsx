import { useTranslation } from 'react-i18next';
import { Column, FadeIn, Icon, Row, Text } from '../../../components';
import { localizeText } from '../../../i18n';
import { joinWithDots } from '../../../utils/format';

export function AttachmentChecklist({ slots }) {
  const { t } = useTranslation();
  return (
    <FadeIn>
      <Column gap="sm">
        <Text variant="overline" color="textSecondary">
          {slots.length > 0
            ? t('apply.reason.haveAtHand')
            : t('apply.attachments.emptyTitle')}
        </Text>
        {slots.map(({ definition, isOptional }) => (
          <Row key={definition.kind} gap="sm" align="flex-start">
            <Icon name="document-text-outline" size={18} color="accent" />
            <Text fill>
              {joinWithDots(
                localizeText(definition.label),
                isOptional && t('common.optional'),
              )}
            </Text>
          </Row>
        ))}
      </Column>
    </FadeIn>
  );
}
