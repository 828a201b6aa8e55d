import { buildDocumentType, buildOffice, buildPayment } from './factories';

export function buildStaffMember(overrides) {
  return {
    uid: 'officer-1',
    identifier: 'budi@example.com',
    fullName: 'Budi Santoso',
    role: 'officer',
    active: true,
    createdAt: '2027-01-04T02:00:00Z',
    ...overrides,
  };
}

export function buildRefund(overrides) {
  return {
    payment: buildPayment({
      status: 'refund_due',
      paidAt: '2027-01-06T02:00:00Z',
    }),
    reference: 'KTP-27-00418',
    typeCode: 'KTP',
    typeName: buildDocumentType().name,
    applicantName: 'Siti Rahma',
    ...overrides,
  };
}

export function buildOfficeStatus(overrides) {
  return {
    office: buildOffice(),
    staffCount: 2,
    villageCount: 3,
    refundDueCount: 0,
    ...overrides,
  };
}

export function buildOfficeReport() {
  return {
    period: 'week',
    receivedCount: 412,
    completedCount: 390,
    medianDaysToReady: 1.42,
    onTimeShare: 0.96,
    buckets: [
      { startDate: '2027-01-07', receivedCount: 300, completedCount: 290 },
      { startDate: '2027-01-08', receivedCount: 112, completedCount: 100 },
    ],
    backlog: [{ state: 'AwaitingPayment', count: 9 }],
    mostReturnedItems: [
      {
        item: 'attachment:familyCard',
        label: { id: 'KK', en: 'Family card' },
        count: 31,
      },
      { item: 'profile:birthDate', count: 7 },
    ],
    paidAmount: 2_150_000,
    paidCount: 86,
    refundDueCount: 2,
  };
}

export const administrator = buildStaffMember({
  uid: 'admin-1',
  identifier: 'ratna@example.com',
  fullName: 'Ratna Dewi',
  role: 'admin',
});
