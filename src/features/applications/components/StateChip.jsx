import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components';
import { getDisplayedState, getStage } from '../utils/stages';

// warning: the resident must act. info: the office must. success: ready or finished.
const tonesByStage = {
  Draft: 'neutral',
  Submitted: 'info',
  Returned: 'warning',
  Resubmitted: 'info',
  Approved: 'info',
  AwaitingPayment: 'warning',
  AwaitingFulfilment: 'warning',
  Paid: 'info',
  Printed: 'info',
  ReadyForPickup: 'success',
  Dispatched: 'info',
  Collected: 'success',
  Delivered: 'success',
  Rejected: 'danger',
  Cancelled: 'neutral',
};

export function StateChip({ application, isOutlined }) {
  const { t } = useTranslation();
  return (
    <Chip
      label={t(`domain.states.${getDisplayedState(application)}`)}
      tone={tonesByStage[getStage(application)]}
      isOutlined={isOutlined}
    />
  );
}
