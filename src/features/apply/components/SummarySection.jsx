import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Row, Text, TextButton } from '../../../components';
import { spacing } from '../../../theme';

export function SummarySection({ title, onChange, children }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row style={styles.header}>
        <Text fill role="heading" variant="overline" color="textSecondary">
          {title}
        </Text>
        <TextButton
          label={t('common.change')}
          aria-label={t('apply.summary.changeSection', { section: title })}
          style={styles.changeButton}
          onPress={onChange}
        />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The button's touch target overlaps the card's padding.
  header: { marginVertical: -spacing.md },
  changeButton: { alignItems: 'flex-end' },
});
