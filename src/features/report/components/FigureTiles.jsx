import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card, Row, Text } from '../../../components';
import { spacing } from '../../../theme';
import { formatFigure, formatShare } from '../utils/reportFigures';

const MIN_WIDTH_FOR_LONG_COUNT = 380;

export function FigureTiles({ report }) {
  const { t } = useTranslation();
  const figuresByName = {
    received: formatFigure(report.receivedCount),
    daysToReady: formatFigure(report.medianDaysToReady),
    onTime: formatShare(report.onTimeShare),
  };
  const { width } = useWindowDimensions();
  const isCompact =
    report.receivedCount >= 10_000 && width < MIN_WIDTH_FOR_LONG_COUNT;
  return (
    <Row gap="sm" align="stretch">
      {Object.entries(figuresByName).map(([name, figure]) => (
        <Card key={name} accessible gap="none" style={styles.tile}>
          <Text
            adjustsFontSizeToFit
            numberOfLines={1}
            variant={isCompact ? 'subheading' : 'title'}
          >
            {figure}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(`report.${name}`)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, padding: spacing.md, paddingRight: spacing.xs },
});
