import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Chip, Row, Text, Touchable } from '../../../components';
import { localizeText } from '../../../i18n';
import { spacing } from '../../../theme';
import { joinWithDots } from '../../../utils/format';
import { DocumentSummary } from '../../applications/components/DocumentSummary';
import { useColleagueLease } from '../hooks/useColleagueLease';

/** Shows a QueueItem. `detail` follows the type's name, `children` are chips and `action` is a button. */
export function QueueCard({ item, detail, time, action, onPress, children }) {
  const { t } = useTranslation();
  const colleagueLease = useColleagueLease(item);
  return (
    <Card gap="none" style={styles.card}>
      <Touchable style={styles.summary} onPress={onPress}>
        <DocumentSummary
          code={item.typeCode}
          title={item.applicantName || t('queue.deletedAccount')}
          subtitle={joinWithDots(localizeText(item.typeName), detail)}
          titleNote={
            <Text variant="caption" color="textSecondary">
              {time}
            </Text>
          }
        />
        <Row wrap gap="sm" rowGap="xs">
          {item.overdue && (
            <Chip tone="danger" label={t('queue.chips.overdue')} />
          )}
          {children}
          {colleagueLease && (
            <Chip
              icon="eye"
              label={t('queue.chips.reviewing', {
                name: colleagueLease.officerName,
              })}
            />
          )}
        </Row>
      </Touchable>
      {action && <View style={styles.action}>{action}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  summary: { gap: spacing.md, padding: spacing.lg },
  action: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
