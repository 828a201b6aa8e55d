import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components';

// warning: the resident must act. info: the office must. success: ready or finished.
const tonesByState = {
  Draft: 'neutral',
  Submitted: 'info',
  Returned: 'warning',
  Resubmitted: 'info',
  Approved: 'info',
  AwaitingPayment: 'warning',
  Paid: 'info',
  Printed: 'info',
  ReadyForPickup: 'success',
  Dispatched: 'info',
  Collected: 'success',
  Delivered: 'success',
  Rejected: 'danger',
  Cancelled: 'neutral',
};

export function StateChip({ application: { state, fulfilment } }) {
  const { t } = useTranslation();
  const needsFulfilment = state === 'Paid' && !fulfilment;
  return (
    <Chip
      label={t(`domain.states.${state}`)}
      tone={needsFulfilment ? 'warning' : tonesByState[state]}
    />
  );
}
