import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../../components';
import { useDownload } from '../../../hooks/useDownload';
import { getReceiptDownload } from '../api/receiptApi';

/** Offers the receipt's PDF, which carries the pickup code once there is one, to save or share. */
export function SaveReceiptButton({ application, ...props }) {
  const { i18n } = useTranslation();
  const download = useDownload();
  return (
    <OnlineButton
      icon="download-outline"
      isBusy={download.isPending}
      onPress={() =>
        download.mutate(getReceiptDownload(application, i18n.language))
      }
      {...props}
    />
  );
}
