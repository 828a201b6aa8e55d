import { useDispatch, useSelector } from 'react-redux';
import {
  retryUpload,
  selectSlotActivity,
  selectTransfer,
} from '../../../store/slices/uploadActivitySlice';
import { selectSlotUpload } from '../../../store/slices/uploadsSlice';
import { findUploadedAttachment } from '../utils/attachmentFiles';
import { removeUpload } from '../utils/uploadThunks';
import { useSlotStatuses } from './useSlotStatuses';

/** Merges the server's attachment and the queued upload of one slot. */
export function useAttachmentSlot({ slot, attachments, mustReplace }) {
  const dispatch = useDispatch();
  const status =
    useSlotStatuses(slot.applicationId, attachments)[slot.kind] ?? 'empty';
  const upload = useSelector(state => selectSlotUpload(state, slot));
  const transfer = useSelector(state => selectTransfer(state, upload?.id));
  const { refusalCode } = useSelector(state => selectSlotActivity(state, slot));

  return {
    status: getDisplayStatus(status, upload, mustReplace),
    file: upload ?? findUploadedAttachment(attachments, slot.kind),
    transfer,
    refusalCode,
    cancelUpload: () => dispatch(removeUpload(upload)),
    retryUpload: () => dispatch(retryUpload(upload.id)),
  };
}

function getDisplayStatus(status, upload, mustReplace) {
  if (status === 'uploaded' && mustReplace) return 'mustReplace';
  if (status === 'failed' && upload.needsConversion) return 'conversionFailed';
  return status;
}
