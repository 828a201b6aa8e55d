import { useTranslation } from 'react-i18next';
import { Column, FadeIn, Text } from '../../../components';
import { localizeText } from '../../../i18n';
import { joinWithDots } from '../../../utils/format';
import { IconListItem } from './IconListItem';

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
          <IconListItem
            key={definition.kind}
            icon="document-text-outline"
            iconColor="accent"
          >
            {joinWithDots(
              localizeText(definition.label),
              isOptional && t('common.optional'),
            )}
          </IconListItem>
        ))}
      </Column>
    </FadeIn>
  );
}
