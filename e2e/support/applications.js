import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { selectByReason } from '../../src/features/catalog/utils/selectByReason';
import { createAddress, sendRequest, signInAsTestLogin } from './api';

export const DOCUMENT_IMAGE_PATH = 'e2e/fixtures/document.png';

const formValuesByKey = {
  birthCertificateNumber: '3404-LU-01062020-9001',
  birthPlace: 'Sukamaju',
  childName: 'Bima Pratama',
  occupation: 'Guru',
};
const formValuesByType = {
  text: 'Siti Rahma',
  date: '2020-05-18',
  number: '2',
};

export async function getDocumentType(user, code) {
  const { items } = await user.send('GET', '/document-types');
  return items.find(documentType => documentType.code === code);
}

/** Creates a draft whose form is complete, and whose required slots are too when `hasAttachments`. */
export async function createDraft(
  resident,
  { code = 'KTP', reason = 'new', formData, hasAttachments = true } = {},
) {
  const documentType = await getDocumentType(resident, code);
  const id = randomUUID();
  const defaultValues = selectByReason(documentType.formFields, reason).map(
    field => [
      field.key,
      formValuesByKey[field.key] ??
        formValuesByType[field.type] ??
        field.options[0].value,
    ],
  );
  await resident.send('POST', '/applications', {
    id,
    typeId: documentType.id,
    reason,
    formData: { ...Object.fromEntries(defaultValues), ...formData },
  });
  if (hasAttachments) {
    for (const { kind } of selectByReason(
      documentType.requiredAttachments,
      reason,
    )) {
      await uploadAttachment(resident, id, kind);
    }
  }
  return getApplication(resident, id);
}

export async function uploadAttachment(resident, applicationId, kind) {
  const bytes = readFileSync(DOCUMENT_IMAGE_PATH);
  const { uploadUrl } = await resident.send(
    'POST',
    `/applications/${applicationId}/attachments`,
    { kind, mime: 'image/png', sizeBytes: bytes.length },
  );
  await sendRequest('PUT', uploadUrl, bytes);
}

export function getApplication(user, applicationId) {
  return user.send('GET', `/applications/${applicationId}`);
}

export function performAction(user, application, action, body) {
  return user.send('POST', `/applications/${application.id}/${action}`, body);
}

const stepsByState = {
  Submitted: {
    previousState: 'Draft',
    run: ({ resident, application }) =>
      performAction(resident, application, 'submit', { consentAccepted: true }),
  },
  Returned: {
    previousState: 'Submitted',
    run: ({ officer, application, returnedItems, note }) =>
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
    async run({ resident, application }) {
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
    run: ({ officer, application, note }) =>
      performAction(officer, application, 'reject', {
        expectedVersion: application.version,
        rejectReason:
          note ?? 'The family card is registered in another regency.',
      }),
  },
  Cancelled: {
    previousState: 'Submitted',
    run: ({ resident, application }) =>
      performAction(resident, application, 'cancel'),
  },
  AwaitingPayment: {
    previousState: 'Submitted',
    run: ({ officer, application }) =>
      performAction(officer, application, 'approve', {
        expectedVersion: application.version,
      }),
  },
  Paid: {
    previousState: 'AwaitingPayment',
    async run({ resident, application }) {
      if (application.fee === 0) return;
      const payment = await performAction(resident, application, 'payments');
      await sendRequest('POST', `/dev/charges/${payment.providerRef}`, {
        outcome: 'paid',
      });
      await resident.send('POST', `/payments/${payment.id}/sync`);
    },
  },
  ReadyForPickup: {
    previousState: 'Paid',
    async run({ resident, officer, application }) {
      await performAction(resident, application, 'fulfilment', {
        fulfilment: 'pickup',
      });
      await performAction(officer, application, 'printed');
    },
  },
  Collected: {
    previousState: 'ReadyForPickup',
    run: ({ officer, application }) =>
      performAction(officer, application, 'collect', {
        pickupCode: application.pickupCode,
      }),
  },
  Printed: {
    previousState: 'Paid',
    async run({ resident, officer, application }) {
      const address = await createAddress(resident);
      await performAction(resident, application, 'fulfilment', {
        fulfilment: 'delivery',
        addressId: address.id,
      });
      await performAction(officer, application, 'printed');
    },
  },
  Dispatched: {
    previousState: 'Printed',
    run: ({ officer, application }) =>
      performAction(officer, application, 'dispatch', {
        courier: 'Pos Indonesia',
        trackingNo: 'P2701080012345',
      }),
  },
  Delivered: {
    previousState: 'Dispatched',
    run: ({ officer, application }) =>
      performAction(officer, application, 'deliver'),
  },
};

/** `options` are those of createDraft, plus the officer's `returnedItems` and `note`. */
export async function createApplicationInState(resident, state, options) {
  const officer = await signInAsTestLogin('officer');

  async function reachState(targetState) {
    if (targetState === 'Draft') return createDraft(resident, options);
    const { previousState, run } = stepsByState[targetState];
    const application = await reachState(previousState);
    await run({ resident, officer, application, ...options });
    return getApplication(resident, application.id);
  }

  return reachState(state);
}
