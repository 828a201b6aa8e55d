import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../../components';
import { PrintedSheet } from './PrintedSheet';

export function MarkPrintedButton({ application }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const item = {
    ...application,
    typeCode: application.documentType.code,
    typeName: application.documentType.name,
    applicantName: application.applicant.fullName,
  };
  return (
    <>
      <OnlineButton
        icon="print-outline"
        label={t('production.printed.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <PrintedSheet item={item} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
