import { useSlotStatuses } from '../../attachments/hooks/useSlotStatuses';
import { listSlots } from '../utils/slots';

export function useDraftSlots(draft) {
  return listSlots(draft, useSlotStatuses(draft.id, draft.attachments));
}
