import { useTranslation } from 'react-i18next';
import { Column, Divider, Row, Text } from '../../../components';
import { CHART_SERIES, formatBucketDate } from '../utils/chartScale';
import { describeCounts, formatFigure } from '../utils/reportFigures';

/** The chart's figures as text, newest first, above their total. */
export function BucketTable({ report }) {
  const { t } = useTranslation();
  const { period, buckets } = report;
  return (
    <Column role="table" gap="sm">
      <Row role="row" gap="sm">
        <Text
          fill
          role="columnheader"
          variant="captionStrong"
          color="textSecondary"
        >
          {t(`report.chart.${period === 'year' ? 'month' : 'day'}`)}
        </Text>
        {CHART_SERIES.map(({ name }) => (
          <Text
            key={name}
            fill
            role="columnheader"
            variant="captionStrong"
            color="textSecondary"
            align="right"
          >
            {t(`report.${name}`)}
          </Text>
        ))}
      </Row>
      <Divider />
      {[...buckets].reverse().map(bucket => (
        <CountsRow
          key={bucket.startDate}
          label={formatBucketDate(period, bucket)}
          counts={bucket}
        />
      ))}
      <Divider />
      <CountsRow label={t('report.chart.total')} counts={report} />
    </Column>
  );
}

// Phone screen readers do not announce column headers, so a row's label names its figures.
function CountsRow({ label, counts }) {
  return (
    <Row
      accessible
      role="row"
      aria-label={`${label}: ${describeCounts(counts)}`}
      gap="sm"
    >
      <Text fill role="rowheader">
        {label}
      </Text>
      {CHART_SERIES.map(({ countKey }) => (
        <Text
          key={countKey}
          fill
          role="cell"
          variant="bodyStrong"
          align="right"
        >
          {formatFigure(counts[countKey])}
        </Text>
      ))}
    </Row>
  );
}
