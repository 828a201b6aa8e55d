import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Row, Text } from '../../../components';
import { spacing } from '../../../theme';
import { formatFigure, formatShare } from '../utils/reportFigures';

export function FigureTiles({ report }) {
  const { t } = useTranslation();
  const figuresByName = {
    received: formatFigure(report.receivedCount),
    daysToReady: formatFigure(report.medianDaysToReady),
    onTime: formatShare(report.onTimeShare),
  };
  return (
    <Row wrap gap="sm" align="stretch">
      {Object.entries(figuresByName).map(([name, figure]) => (
        <Card key={name} accessible gap="none" style={styles.tile}>
          <Text variant="title">{figure}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`report.${name}`)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // A tile is never narrower than its text, so large figures and large fonts wrap the row.
  tile: { flexGrow: 1, minWidth: '28%', padding: spacing.md },
});
