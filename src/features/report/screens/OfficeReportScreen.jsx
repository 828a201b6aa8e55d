import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  OnlineButton,
  QueryContent,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../../components';
import { useDownload } from '../../../hooks/useDownload';
import { getToday } from '../../../utils/dates';
import { getExportPath } from '../api/reportApi';
import { ReportContent } from '../components/ReportContent';
import { ReportSkeleton } from '../components/ReportSkeleton';
import { useOfficeReport } from '../hooks/useOfficeReport';
import { formatDateRange } from '../utils/chartScale';

const PERIODS = ['week', 'month', 'year'];

export function OfficeReportScreen() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState('week');
  const query = useOfficeReport(period);
  const download = useDownload();

  function exportReport() {
    download.mutate({
      path: getExportPath(period),
      fileName: `${t(`report.export.fileNames.${period}`)}-${getToday()}.xlsx`,
    });
  }

  const header = (
    <>
      <ScreenHeader
        title={t('report.title')}
        subtitle={query.data && formatDateRange(query.data)}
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
  const footer = (
    <OnlineButton
      variant="secondary"
      icon="share-outline"
      label={t('report.export.action')}
      isBusy={download.isPending}
      onPress={exportReport}
    />
  );

  return (
    <Screen header={header} footer={footer} onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={<ReportSkeleton />}>
        {report => <ReportContent report={report} />}
      </QueryContent>
    </Screen>
  );
}
