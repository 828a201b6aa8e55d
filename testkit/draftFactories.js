import {
  buildApplication,
  buildDocumentType,
  buildStageEvent,
} from './factories';

export function buildField({ label = 'Occupation', ...overrides } = {}) {
  return {
    key: 'occupation',
    label: { id: label },
    type: 'text',
    required: true,
    options: [],
    reasons: [],
    ...overrides,
  };
}

export function buildChildDocumentType(overrides) {
  return buildDocumentType({
    id: 'type-kia',
    code: 'KIA',
    name: { id: 'KIA', en: 'Children’s identity card' },
    fee: 0,
    formFields: [
      buildField({ key: 'childName', label: 'Child’s name' }),
      buildField({
        key: 'childBirthDate',
        label: 'Child’s date of birth',
        type: 'date',
      }),
    ],
    ...overrides,
  });
}

/** A draft that is ready to submit. */
export function buildDraft(overrides) {
  return buildApplication({
    state: 'Draft',
    reference: undefined,
    applicant: undefined,
    submittedAt: undefined,
    allowedActions: ['edit', 'delete', 'submit'],
    events: [],
    ...overrides,
  });
}

export function buildReturnedApplication(returnedItems, overrides) {
  const returnEvent = buildStageEvent({
    id: '2',
    fromState: 'Submitted',
    toState: 'Returned',
    note: 'The page is cut off.',
    at: '2027-01-05T06:40:00Z',
  });
  return buildApplication({
    state: 'Returned',
    returnedItems,
    allowedActions: ['edit', 'resubmit', 'cancel'],
    events: [buildStageEvent(), returnEvent],
    ...overrides,
  });
}
