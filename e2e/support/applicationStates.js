import { createAddress, signInAsTestLogin } from './api';
import {
  createDraft,
  getApplication,
  performAction,
  uploadAttachment,
} from './applications';
import { settleCharge } from './payments';

const stepsByState = {
  Submitted: {
    previousState: 'Draft',
    runStep: ({ resident, application }) =>
      performAction(resident, application, 'submit', { consentAccepted: true }),
  },
  Returned: {
    previousState: 'Submitted',
    runStep: ({ officer, application, returnedItems, note }) =>
      performAction(officer, application, 'return', {
        expectedVersion: application.version,
        returnedItems: returnedItems ?? [
          `attachment:${application.attachments[0].kind}`,
        ],
        note:
          note ??
          'The bottom of the page is cut off. Please photograph the whole page.',
      }),
  },
  Resubmitted: {
    previousState: 'Returned',
    async runStep({ resident, application }) {
      for (const [itemType, kind] of application.returnedItems.map(item =>
        item.split(':'),
      )) {
        if (itemType === 'attachment')
          await uploadAttachment(resident, application.id, kind);
      }
      await performAction(resident, application, 'resubmit');
    },
  },
  Rejected: {
    previousState: 'Submitted',
    runStep: ({ officer, application, note }) =>
      performAction(officer, application, 'reject', {
        expectedVersion: application.version,
        rejectReason:
          note ?? 'The family card is registered in another regency.',
      }),
  },
  Cancelled: {
    previousState: 'Submitted',
    runStep: ({ resident, application }) =>
      performAction(resident, application, 'cancel'),
  },
  AwaitingPayment: {
    previousState: 'Submitted',
    runStep: ({ officer, application, approval }) =>
      performAction(officer, application, 'approve', {
        expectedVersion: application.version,
        ...approval,
      }),
  },
  Paid: {
    previousState: 'AwaitingPayment',
    async runStep({ resident, application }) {
      if (application.fee === 0) return;
      const payment = await performAction(resident, application, 'payments');
      await settleCharge(resident, payment, 'paid');
    },
  },
  ReadyForPickup: {
    previousState: 'Paid',
    async runStep({ resident, officer, application }) {
      await performAction(resident, application, 'fulfilment', {
        fulfilment: 'pickup',
      });
      await performAction(officer, application, 'printed');
    },
  },
  Collected: {
    previousState: 'ReadyForPickup',
    runStep: ({ officer, application }) =>
      performAction(officer, application, 'collect', {
        pickupCode: application.pickupCode,
      }),
  },
  Printed: {
    previousState: 'Paid',
    async runStep({ resident, officer, application }) {
      const address = await createAddress(resident, {
        recipient: application.applicant.fullName,
      });
      await performAction(resident, application, 'fulfilment', {
        fulfilment: 'delivery',
        addressId: address.id,
      });
      await performAction(officer, application, 'printed');
    },
  },
  Dispatched: {
    previousState: 'Printed',
    runStep: ({ officer, application }) =>
      performAction(officer, application, 'dispatch', {
        courier: 'Pos Indonesia',
        trackingNo: 'P2701080012345',
      }),
  },
  Delivered: {
    previousState: 'Dispatched',
    runStep: ({ officer, application }) =>
      performAction(officer, application, 'deliver'),
  },
};

/** `options` are those of createDraft, plus the officer's `returnedItems`, `note` and `approval` body. */
export async function createApplicationInState(resident, state, options) {
  const officer = await signInAsTestLogin('officer');

  async function reachState(targetState) {
    if (targetState === 'Draft') return createDraft(resident, options);
    const { previousState, runStep } = stepsByState[targetState];
    const application = await reachState(previousState);
    await runStep({ resident, officer, application, ...options });
    return getApplication(resident, application.id);
  }

  return reachState(state);
}
