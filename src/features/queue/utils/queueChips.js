import { i18n } from '../../../i18n';
import { formatRupiah } from '../../../utils/format';
import { getStage } from '../../applications/utils/stages';
import { fulfilmentIcons } from '../../production/utils/fulfilmentIcons';
import { listChecks } from './listChecks';

const chipBuildersByStage = {
  Submitted: buildCheckChips,
  Resubmitted: item => [
    { tone: 'info', label: i18n.t('domain.states.Resubmitted') },
    ...buildCheckChips(item),
  ],
  AwaitingPayment: ({ fee }) => [
    {
      tone: 'warning',
      icon: 'wallet-outline',
      label: i18n.t('queue.chips.unpaid', { fee: formatRupiah(fee) }),
    },
  ],
  AwaitingFulfilment: () => [
    {
      tone: 'warning',
      icon: 'time-outline',
      label: i18n.t('queue.chips.noFulfilment'),
    },
  ],
  Paid: ({ fulfilment }) => [
    {
      tone: 'info',
      icon: fulfilmentIcons[fulfilment],
      label: i18n.t(`queue.chips.${fulfilment}`),
    },
  ],
  Printed: () => [
    {
      tone: 'info',
      icon: 'cube-outline',
      label: i18n.t('queue.chips.toDispatch'),
    },
  ],
  Dispatched: ({ courier }) => [
    { tone: 'info', label: i18n.t('domain.states.Dispatched') },
    { icon: fulfilmentIcons.delivery, label: courier },
  ],
};

/** Returns the Chip props that say what a QueueItem of any segment is waiting for. */
export function buildQueueChips(item) {
  return chipBuildersByStage[getStage(item)](item);
}

/** Returns Chip props for each failed automatic check. */
export function buildFlagChips(autoCheck, typeCode) {
  return listChecks(autoCheck, typeCode)
    .filter(check => check.isFlagged)
    .map(check => ({
      tone: 'warning',
      icon: 'flag',
      label: i18n.t(`queue.flags.${check.name}`),
    }));
}

function buildCheckChips({ autoCheck, typeCode }) {
  const flagChips = buildFlagChips(autoCheck, typeCode);
  if (flagChips.length > 0) return flagChips;
  return [
    {
      tone: 'success',
      icon: 'checkmark-circle',
      label: i18n.t('queue.chips.checksPassed'),
    },
  ];
}
