import { useTranslation } from 'react-i18next';
import {
  Card,
  ConfirmSheet,
  Divider,
  ListRow,
  showToast,
} from '../../../components';
import { joinWithDots } from '../../../utils/format';
import { playSuccessHaptic } from '../../../utils/haptics';
import { DocumentSummary } from '../../applications/components/DocumentSummary';
import { useApplicationAction } from '../../applications/hooks/useApplicationAction';
import { getShortTypeName } from '../../applications/utils/getShortTypeName';
import { fulfilmentIcons } from '../utils/fulfilmentIcons';

/** Confirms that the document of `item`, which has the fields of a QueueItem, is printed. */
export function PrintedSheet({ item, onClose }) {
  const { t } = useTranslation();
  const { id, reference, typeCode, typeName, applicantName, fulfilment } = item;
  const mutation = useApplicationAction(id, 'printed', {
    onSuccess: application => {
      playSuccessHaptic();
      // The resident can change the fulfilment until this request, so the response names it.
      showToast(
        t(`production.printed.${application.fulfilment}.done`, { reference }),
      );
      onClose();
    },
  });

  return (
    <ConfirmSheet
      title={t('production.printed.title')}
      message={t('production.printed.message')}
      confirmLabel={t('production.printed.confirm')}
      mutation={mutation}
      onConfirm={() => mutation.mutate()}
      onClose={onClose}
    >
      <Card>
        <DocumentSummary
          code={typeCode}
          title={applicantName}
          subtitle={joinWithDots(
            reference,
            getShortTypeName(typeName, typeCode),
          )}
        />
        <Divider />
        <ListRow
          icon={fulfilmentIcons[fulfilment]}
          title={t(`production.printed.${fulfilment}.title`)}
          subtitle={t(`production.printed.${fulfilment}.message`)}
        />
      </Card>
    </ConfirmSheet>
  );
}
