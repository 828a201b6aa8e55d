import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, OnlineButton } from '../../../components';
import { playSuccessHaptic } from '../../../utils/haptics';
import { useApplicationAction } from '../../applications/hooks/useApplicationAction';

export function MarkDeliveredButton({ application }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useApplicationAction(application.id, 'deliver', {
    onSuccess: playSuccessHaptic,
  });
  return (
    <>
      <OnlineButton
        icon="checkmark-done"
        label={t('production.delivered.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('production.delivered.title')}
          message={t('production.delivered.message', {
            courier: application.courier,
            recipient: application.deliveryAddress.recipient,
          })}
          confirmLabel={t('production.delivered.confirm')}
          mutation={mutation}
          onConfirm={() => mutation.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
