import { useTranslation } from 'react-i18next';
import { Card, EmptyListCard, ListRow } from '../../../components';
import { localizeText } from '../../../i18n';
import { joinWithDots } from '../../../utils/format';
import { selectByReason } from '../../catalog/utils/selectByReason';
import { useTypeEditor } from '../hooks/useTypeEditor';

export function PreviewAttachments({ reason }) {
  const { t } = useTranslation();
  const { requiredAttachments, optionalAttachments } = useTypeEditor().lists;
  const attachments = selectByReason(
    [...requiredAttachments.fields, ...optionalAttachments.fields],
    reason,
  );
  if (attachments.length === 0) {
    return (
      <EmptyListCard
        icon="document-attach-outline"
        message={t('admin.preview.noAttachments')}
      />
    );
  }

  return attachments.map(attachment => (
    <Card key={attachment.id}>
      <ListRow
        icon="document-attach-outline"
        tone="neutral"
        title={localizeText(attachment.label)}
        subtitle={joinWithDots(
          optionalAttachments.fields.includes(attachment) &&
            t('common.optional'),
          localizeText(attachment.hint),
        )}
      />
    </Card>
  ));
}
