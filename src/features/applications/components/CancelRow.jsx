import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, ListRow, Notice, showToast } from '../../../components';
import { findPayment } from '../../payment/utils/paymentResults';
import { useApplicationAction } from '../hooks/useApplicationAction';

export function CancelRow({ application }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useApplicationAction(application.id, 'cancel', {
    onSuccess: () => showToast(t('applications.cancel.done')),
  });
  return (
    <>
      <ListRow
        icon="close-circle-outline"
        tone="danger"
        title={t('applications.cancel.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('applications.cancel.title')}
          message={t('applications.cancel.message')}
          confirmLabel={t('applications.cancel.confirm')}
          cancelLabel={t('applications.cancel.keep')}
          mutation={cancellation}
          onConfirm={() => cancellation.mutate()}
          onClose={() => setIsConfirming(false)}
        >
          {findPayment(application, 'pending') && (
            <Notice
              tone="warning"
              icon="time-outline"
              message={t('applications.cancel.pendingPayment')}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
