import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, Spinner } from '../../../components';
import { useDownload } from '../../../hooks/useDownload';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { sizes } from '../../../theme';
import { getToday } from '../../../utils/dates';
import { getExportPath } from '../api/reportApi';

/** Downloads the spreadsheet of `period` and opens the share sheet. */
export function ExportButton({ period }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const download = useDownload();

  function exportReport() {
    download.mutate({
      path: getExportPath(period),
      fileName: `${t(`report.export.fileNames.${period}`)}-${getToday()}.xlsx`,
    });
  }

  if (download.isPending) return <Spinner style={styles.spinner} />;
  return (
    <IconButton
      icon="share-outline"
      label={t('report.export.action')}
      disabled={!isOnline}
      onPress={exportReport}
    />
  );
}

const styles = StyleSheet.create({ spinner: { width: sizes.touchTarget } });
