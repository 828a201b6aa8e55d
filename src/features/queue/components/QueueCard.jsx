import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Chip, Row, Text, Touchable } from '../../../components';
import { spacing } from '../../../theme';
import { DocumentSummary } from '../../applications/components/DocumentSummary';
import { useColleagueLease } from '../hooks/useColleagueLease';

/** Shows a QueueItem. `children` are chips and `action` is a button. */
export function QueueCard({ item, subtitle, time, action, onPress, children }) {
  const { t } = useTranslation();
  const colleagueLease = useColleagueLease(item);
  return (
    <Card gap="none" style={styles.card}>
      <Touchable style={styles.summary} onPress={onPress}>
        <DocumentSummary
          code={item.typeCode}
          title={item.applicantName || t('queue.deletedAccount')}
          titleLineLimit={2}
          subtitle={subtitle}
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
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  summary: { gap: spacing.md, padding: spacing.lg },
});
