import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  QueryContent,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../../components';
import { ExportButton } from '../components/ExportButton';
import { ReportContent } from '../components/ReportContent';
import { ReportSkeleton } from '../components/ReportSkeleton';
import { useOfficeReport } from '../hooks/useOfficeReport';
import { formatDateRange } from '../utils/chartScale';

const PERIODS = ['week', 'month', 'year'];

export function OfficeReportScreen() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState('week');
  const query = useOfficeReport(period);

  const header = (
    <>
      <ScreenHeader
        title={t('report.title')}
        subtitle={query.data && formatDateRange(query.data)}
        trailing={<ExportButton period={period} />}
      />
      <SegmentedControl
        options={PERIODS.map(value => ({
          value,
          label: t(`report.periods.${value}`),
        }))}
        value={period}
        onChange={setPeriod}
      />
    </>
  );
  return (
    <Screen header={header} onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={<ReportSkeleton />}>
        {report => <ReportContent report={report} />}
      </QueryContent>
    </Screen>
  );
}
