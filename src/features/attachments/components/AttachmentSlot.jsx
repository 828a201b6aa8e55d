import { useTranslation } from 'react-i18next';
import { Card, Chip, FieldError, Icon, Row } from '../../../components';
import { localizeText } from '../../../i18n';
import { joinWithDots } from '../../../utils/format';
import { useAttachmentSlot } from '../hooks/useAttachmentSlot';
import { getFileErrorMessage } from '../utils/describeSlot';
import { CancelUploadButton } from './CancelUploadButton';
import { ConversionFailure } from './ConversionFailure';
import { SlotPreview } from './SlotPreview';
import { SlotSummary } from './SlotSummary';
import { SourceButtons } from './SourceButtons';
import { UploadedActions } from './UploadedActions';
import { UploadFailure } from './UploadFailure';

const QUEUED_STATUSES = ['waiting', 'uploading', 'failed', 'conversionFailed'];

/**
 * The card for one attachment `definition`. `attachments` are all of the application's.
 * `mustReplace` is true while the uploaded file is the one that the officer returned.
 */
export function AttachmentSlot({
  applicationId,
  definition,
  attachments,
  isOptional,
  mustReplace,
}) {
  const { t } = useTranslation();
  const slot = { applicationId, kind: definition.kind };
  const slotState = useAttachmentSlot({ slot, attachments, mustReplace });
  const { status, file, refusalCode } = slotState;
  const label = localizeText(definition.label);
  const hint = localizeText(definition.hint);
  const sourceButtons = <SourceButtons slot={slot} label={label} hint={hint} />;

  return (
    <Card role="group" aria-label={label}>
      <Row>
        <SlotPreview
          file={file}
          label={label}
          isPreparing={status === 'preparing'}
        />
        <SlotSummary
          label={label}
          emptyText={joinWithDots(isOptional && t('common.optional'), hint)}
          slotState={slotState}
        />
        {status === 'uploaded' && (
          <Icon name="checkmark-circle" size={26} color="success" />
        )}
        {status === 'mustReplace' && (
          <Chip tone="danger" label={t('attachments.replace')} />
        )}
        {QUEUED_STATUSES.includes(status) && (
          <CancelUploadButton label={label} onCancel={slotState.cancelUpload} />
        )}
      </Row>
      <FieldError message={refusalCode && getFileErrorMessage(refusalCode)} />
      {(status === 'empty' || status === 'mustReplace') && sourceButtons}
      {status === 'failed' && (
        <UploadFailure
          label={label}
          transfer={slotState.transfer}
          onRetry={slotState.retryUpload}
        />
      )}
      {status === 'conversionFailed' && (
        <ConversionFailure
          label={label}
          sourceButtons={sourceButtons}
          onRetry={slotState.retryUpload}
        />
      )}
      {status === 'uploaded' && (
        <UploadedActions
          attachment={file}
          label={label}
          sourceButtons={sourceButtons}
        />
      )}
    </Card>
  );
}
