import { i18n } from '../../../i18n';
import { formatDateTime } from '../../../utils/dates';
import { formatRupiah, joinWithDots } from '../../../utils/format';
import { getStage } from './stages';

// The latest event in any other state is a completed step.
const statusesOfLatestEvent = {
  Returned: 'current',
  AwaitingPayment: 'current',
  ReadyForPickup: 'current',
  Dispatched: 'current',
  Rejected: 'failed',
  Cancelled: 'failed',
};

const stepsFromReview = ['review', 'payment', 'printing', 'handover'];

const remainingStepsByStage = {
  Draft: ['submission', ...stepsFromReview],
  Submitted: stepsFromReview,
  Returned: stepsFromReview,
  Resubmitted: stepsFromReview,
  AwaitingPayment: ['printing', 'handover'],
  AwaitingFulfilment: ['fulfilment', 'printing', 'handover'],
  Paid: ['printing', 'handover'],
  Printed: ['dispatch', 'handover'],
  ReadyForPickup: ['handover'],
  Dispatched: ['handover'],
};

/** Returns the Timeline steps of what has happened. */
export function buildHistorySteps(application) {
  const latestEvent = application.events.at(-1);
  return application.events
    .filter(event => isEventShown(event, application))
    .map(event => ({
      title: i18n.t(`applications.timeline.events.${event.toState}`),
      status:
        (event === latestEvent && statusesOfLatestEvent[event.toState]) ||
        'done',
      time: formatDateTime(event.at),
      description: joinWithDots(
        event.actorName,
        describeEvent(event, application),
      ),
      note: event.note,
    }));
}

/** Returns the history and the remaining steps. The current step says whom it waits for. */
export function buildResidentSteps(application) {
  const steps = [
    ...buildHistorySteps(omitLatestNote(application)),
    ...buildRemainingSteps(application),
  ];
  const currentStep = steps.find(
    ({ status }) => status === 'current' || status === 'upcoming',
  );
  const waitingKey = `applications.timeline.waiting.${getStage(application)}`;
  return steps.map(step =>
    step === currentStep
      ? { ...step, status: 'current', description: i18n.t(waitingKey) }
      : step,
  );
}

// Only a return or a rejection rests with a note, which the detail shows above the timeline.
function omitLatestNote(application) {
  const latestEvent = application.events.at(-1);
  const events = application.events.map(event =>
    event === latestEvent ? { ...event, note: '' } : event,
  );
  return { ...application, events };
}

function isEventShown({ toState }, { state, fee }) {
  if (toState === 'AwaitingPayment') return state === 'AwaitingPayment';
  if (toState === 'Paid') return fee > 0;
  return true;
}

function describeEvent({ toState }, { fee, courier, collectedBy }) {
  if (toState === 'Approved' && fee === 0)
    return i18n.t('applications.timeline.noFee');
  if (toState === 'Paid') return formatRupiah(fee);
  if (toState === 'Dispatched') return courier;
  if (toState === 'Collected' && collectedBy)
    return i18n.t('applications.timeline.collectedBy', { name: collectedBy });
  return undefined;
}

function buildRemainingSteps(application) {
  const { fee, fulfilment } = application;
  const stepNames = remainingStepsByStage[getStage(application)] ?? [];
  return stepNames
    .filter(stepName => stepName !== 'payment' || fee > 0)
    .map(stepName => ({
      title: i18n.t(`applications.timeline.remaining.${stepName}`, {
        context: fulfilment,
      }),
      status: 'upcoming',
    }));
}
