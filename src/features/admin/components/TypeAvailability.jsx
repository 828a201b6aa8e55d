import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ConfirmSheet,
  ListRow,
  SectionLabel,
  showToast,
} from '../../../components';
import { useSaveDocumentType } from '../hooks/useSaveDocumentType';
import { getTypeValues } from '../utils/typeValues';

/** Deactivates or reactivates the stored `documentType`. The editor's unsaved changes are not sent. */
export function TypeAvailability({ documentType }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { active } = documentType;
  const textPrefix = `admin.availability.${active ? 'active' : 'inactive'}`;
  const mutation = useSaveDocumentType(documentType.id, {
    onSuccess: () => {
      setIsConfirming(false);
      showToast(t(`${textPrefix}.result`));
    },
  });

  return (
    <>
      <SectionLabel>{t('admin.availability.title')}</SectionLabel>
      <Card>
        <ListRow
          icon={active ? 'eye-outline' : 'eye-off-outline'}
          tone={active ? 'success' : 'neutral'}
          title={t(`${textPrefix}.status`)}
          subtitle={t(`${textPrefix}.description`)}
        />
        <Button
          isCompact
          variant={active ? 'danger' : 'secondary'}
          label={t(`${textPrefix}.action`)}
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      {isConfirming && (
        <ConfirmSheet
          isDestructive={active}
          title={t(`${textPrefix}.confirmTitle`)}
          message={t(`${textPrefix}.confirmMessage`)}
          confirmLabel={t(`${textPrefix}.confirm`)}
          mutation={mutation}
          onConfirm={() =>
            mutation.mutate({
              ...getTypeValues(documentType),
              active: !active,
              expectedRevision: documentType.revision,
            })
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
