import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorNotice,
  OnlineButton,
  SheetContent,
  SheetFrame,
} from '../../../components';
import {
  ForeignCodeResult,
  UnknownCodeResult,
  UsedCodeResult,
} from './CodeResults';
import { CollectedResult } from './CollectedResult';
import { IdentityCardSkeleton } from './IdentityCard';
import { IdentityMatch } from './IdentityMatch';
import { TypedCodeForm } from './TypedCodeForm';

/** Every step of a handover, in one modal. `handover` is the result of useHandover. */
export function HandoverSheet({ handover }) {
  const { t } = useTranslation();
  return (
    <SheetFrame
      label={t('common.tabs.Handover')}
      onClose={handover.resumeScanning}
    >
      <HandoverStep handover={handover} onClose={handover.resumeScanning} />
    </SheetFrame>
  );
}

function HandoverStep({ handover, onClose }) {
  const { t } = useTranslation();
  const { source, lookupMutation, collectMutation, startTyping } = handover;
  const { data: application, variables: pickupCode } = lookupMutation;
  const error = collectMutation.error ?? lookupMutation.error;
  const typeAction = { label: t('handover.typeInstead'), onPress: startTyping };

  if (collectMutation.isSuccess)
    return (
      <CollectedResult
        application={collectMutation.data}
        wasScanned={source === 'camera'}
        onClose={onClose}
      />
    );
  if (error?.code === 'pickup_code_used')
    return <UsedCodeResult error={error} onClose={onClose} />;
  if (application) {
    return (
      <IdentityMatch
        application={application}
        mutation={collectMutation}
        onConfirm={handover.confirmHandover}
        onClose={onClose}
      />
    );
  }
  if (source === 'keyboard')
    return <TypedCodeForm mutation={lookupMutation} onClose={onClose} />;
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
              onPress={() => lookupMutation.mutate(pickupCode)}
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
      <IdentityCardSkeleton />
    </SheetContent>
  );
}
