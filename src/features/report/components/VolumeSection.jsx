import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  EmptyState,
  Icon,
  Row,
  SectionLabel,
  Text,
} from '../../../components';
import { CHART_SERIES } from '../utils/chartScale';
import { formatFigure } from '../utils/reportFigures';
import { BarChart } from './BarChart';
import { BucketTable } from './BucketTable';

/** Received and completed applications, as a chart or as a table. */
export function VolumeSection({ report }) {
  const { t } = useTranslation();
  const [isTableShown, setIsTableShown] = useState(false);

  if (report.receivedCount === 0 && report.completedCount === 0) {
    return (
      <EmptyState
        icon="bar-chart-outline"
        title={t('report.emptyTitle')}
        message={t('report.emptyMessage')}
      />
    );
  }

  const viewAction = {
    label: t(`report.chart.${isTableShown ? 'showChart' : 'showTable'}`),
    onPress: () => setIsTableShown(!isTableShown),
  };
  return (
    <>
      <SectionLabel action={viewAction}>{t('report.chart.title')}</SectionLabel>
      <Card>
        {isTableShown ? (
          <BucketTable report={report} />
        ) : (
          <>
            <ChartLegend report={report} />
            <BarChart key={report.period} report={report} />
          </>
        )}
      </Card>
    </>
  );
}

function ChartLegend({ report }) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="lg" rowGap="xs">
      {CHART_SERIES.map(({ name, countKey, color }) => (
        <Row key={name} accessible gap="xs">
          <Icon name="ellipse" size={12} color={color} />
          <Text color="textSecondary">{t(`report.${name}`)}</Text>
          <Text variant="bodyStrong">{formatFigure(report[countKey])}</Text>
        </Row>
      ))}
    </Row>
  );
}
