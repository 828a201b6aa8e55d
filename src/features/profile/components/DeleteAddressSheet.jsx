import { useTranslation } from 'react-i18next';
import {
  Card,
  ConfirmSheet,
  IconTile,
  Row,
  showToast,
} from '../../../components';
import { useDeleteAddress } from '../hooks/useDeleteAddress';
import { AddressSummary } from './AddressSummary';

export function DeleteAddressSheet({ address, onClose }) {
  const { t } = useTranslation();
  const deletion = useDeleteAddress(address.id, {
    onSuccess: () => {
      onClose();
      showToast(t('profile.addresses.deleted'));
    },
  });

  return (
    <ConfirmSheet
      isDestructive
      title={t('profile.addresses.deleteTitle')}
      message={t('profile.addresses.deleteMessage')}
      confirmLabel={t('profile.addresses.deleteAction')}
      cancelLabel={t('profile.addresses.keep')}
      mutation={deletion}
      onConfirm={deletion.mutate}
      onClose={onClose}
    >
      <Card>
        <Row align="flex-start">
          <IconTile icon="location-outline" />
          <AddressSummary address={address} />
        </Row>
      </Card>
    </ConfirmSheet>
  );
}
