import { useTranslation } from 'react-i18next';
import { Column, Divider, Row, Text } from '../../../components';
import { CHART_SERIES, formatBucketDate } from '../utils/chartScale';
import { describeCounts, formatFigure } from '../utils/reportFigures';

/** The chart's figures as text, newest first. */
export function BucketTable({ report: { period, buckets } }) {
  const { t } = useTranslation();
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
        <BucketRow key={bucket.startDate} period={period} bucket={bucket} />
      ))}
    </Column>
  );
}

// Phone screen readers do not announce column headers, so a row's label names its figures.
function BucketRow({ period, bucket }) {
  const dateText = formatBucketDate(period, bucket);
  return (
    <Row
      accessible
      role="row"
      aria-label={`${dateText}: ${describeCounts(bucket)}`}
      gap="sm"
    >
      <Text fill role="rowheader">
        {dateText}
      </Text>
      {CHART_SERIES.map(({ countKey }) => (
        <Text
          key={countKey}
          fill
          role="cell"
          variant="bodyStrong"
          align="right"
        >
          {formatFigure(bucket[countKey])}
        </Text>
      ))}
    </Row>
  );
}
