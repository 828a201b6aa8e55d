import { useTranslation } from 'react-i18next';
import { Avatar, Card, Column, Row, Text } from '../../../components';
import { localizeText } from '../../../i18n';
import { formatWithPattern } from '../../../utils/dates';

export function AccessLogCard({ entry, onPress }) {
  const { t } = useTranslation();
  const { officerName, attachmentLabel, typeName, reference, at } = entry;
  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        <Avatar name={officerName} />
        <Column fill gap="xs">
          <Row gap="sm" align="baseline">
            <Text fill variant="bodyStrong">
              {officerName}
            </Text>
            <Text variant="caption" color="textSecondary">
              {formatWithPattern(at, 'HH:mm')}
            </Text>
          </Row>
          <Text>
            {attachmentLabel
              ? t('privacy.accessLog.viewedAttachment', {
                  label: localizeText(attachmentLabel),
                })
              : t('privacy.accessLog.viewedApplication')}
          </Text>
          <Row wrap gap="sm" rowGap="none" justify="space-between">
            <Text variant="bodySmall" color="textSecondary">
              {localizeText(typeName)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {reference}
            </Text>
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
