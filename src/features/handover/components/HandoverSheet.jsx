import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorNotice,
  OnlineButton,
  SheetContent,
  SheetFrame,
  SkeletonCards,
} from '../../../components';
import {
  ForeignCodeResult,
  UnknownCodeResult,
  UsedCodeResult,
} from './CodeResults';
import { HandoverConfirmation } from './HandoverConfirmation';
import { TypedCodeForm } from './TypedCodeForm';

/** Every step of a handover, in one modal. `lookup` is the result of useCodeLookup. */
export function HandoverSheet({ lookup }) {
  const { t } = useTranslation();
  return (
    <SheetFrame
      label={t('common.tabs.Handover')}
      onClose={lookup.resumeScanning}
    >
      <HandoverStep lookup={lookup} onClose={lookup.resumeScanning} />
    </SheetFrame>
  );
}

function HandoverStep({ lookup, onClose }) {
  const { t } = useTranslation();
  const { source, mutation, startTyping } = lookup;
  const { data: application, error, variables: pickupCode } = mutation;
  const typeAction = { label: t('handover.typeInstead'), onPress: startTyping };

  if (application) {
    return (
      <HandoverConfirmation
        application={application}
        pickupCode={pickupCode}
        onClose={onClose}
      />
    );
  }
  if (error?.code === 'pickup_code_used')
    return <UsedCodeResult error={error} onClose={onClose} />;
  if (source === 'keyboard')
    return <TypedCodeForm mutation={mutation} onClose={onClose} />;
  if (source === 'foreignQrCode')
    return <ForeignCodeResult action={typeAction} onClose={onClose} />;
  if (error?.code === 'pickup_code_unknown')
    return <UnknownCodeResult action={typeAction} onClose={onClose} />;
  if (error) {
    return (
      <SheetContent
        title={t('handover.lookupFailed')}
        footer={
          <>
            <OnlineButton
              icon="refresh"
              label={t('common.retry')}
              onPress={() => mutation.mutate(pickupCode)}
            />
            <Button
              variant="secondary"
              label={t('handover.scanAnother')}
              onPress={onClose}
            />
          </>
        }
        onClose={onClose}
      >
        <ErrorNotice error={error} />
      </SheetContent>
    );
  }
  return (
    <SheetContent title={t('handover.checking')} onClose={onClose}>
      <SkeletonCards count={2} />
    </SheetContent>
  );
}
