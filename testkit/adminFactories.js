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

export const administrator = buildStaffMember({
  uid: 'admin-1',
  identifier: 'ratna@example.com',
  fullName: 'Ratna Dewi',
  role: 'admin',
});
