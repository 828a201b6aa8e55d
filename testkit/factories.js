export function buildCredentials(overrides) {
  return {
    uid: 'resident-1',
    accessToken: 'access-1',
    refreshToken: 'refresh-1',
    ...overrides,
  };
}

export function buildOffice(overrides) {
  return {
    name: { id: 'Dinas Dukcapil', en: 'Civil Registration Office' },
    regency: { id: 'Kabupaten Sukamaju', en: 'Sukamaju Regency' },
    address: 'Jl. Merdeka 1',
    timeZone: 'Asia/Jakarta',
    utcOffsetMinutes: 420,
    hours: [1, 2, 3, 4, 5].map(weekday => ({
      weekday,
      opens: '08:00',
      closes: '15:00',
    })),
    holidays: [],
    signInMethods: ['email', 'phone'],
    paymentsEnabled: true,
    privacyNoticeVersion: '1',
    revision: 1,
    ...overrides,
  };
}

export function buildApplicant(overrides) {
  return {
    fullName: 'Siti Rahma',
    nik: '3404075203909001',
    kkNumber: '3404070101159001',
    birthDate: '1990-03-12',
    village: 'Caturtunggal',
    district: 'Depok',
    addressLine: 'Jl. Melati 12',
    phone: '+6281200000001',
    ...overrides,
  };
}

export function buildProfile(overrides) {
  return {
    uid: 'resident-1',
    role: 'resident',
    identifier: '+6281200000001',
    language: 'en',
    profileComplete: true,
    createdAt: '2027-01-04T02:00:00Z',
    ...buildApplicant(),
    ...overrides,
  };
}

export function buildDistricts() {
  return [
    {
      code: '34.04.07',
      name: 'Depok',
      villages: [
        { code: '34.04.07.2001', name: 'Caturtunggal', postalCode: '55281' },
        { code: '34.04.07.2002', name: 'Maguwoharjo', postalCode: '55282' },
      ],
    },
    {
      code: '34.04.01',
      name: 'Gamping',
      villages: [
        { code: '34.04.01.2001', name: 'Balecatur', postalCode: '55295' },
      ],
    },
  ];
}

export function buildAddressInput(overrides) {
  return {
    label: 'Home',
    recipient: 'Siti Rahma',
    line: 'Jl. Melati 12',
    village: 'Caturtunggal',
    district: 'Depok',
    postalCode: '55281',
    ...overrides,
  };
}

export function buildAddress(overrides) {
  return {
    id: 'address-1',
    uid: 'resident-1',
    ...buildAddressInput(overrides),
  };
}

export function buildStaffProfile(overrides) {
  return {
    uid: 'officer-1',
    role: 'officer',
    identifier: 'budi@example.com',
    language: 'en',
    profileComplete: true,
    fullName: 'Budi Santoso',
    createdAt: '2027-01-04T02:00:00Z',
    ...overrides,
  };
}

export function buildDocumentType(overrides) {
  return {
    id: 'type-ktp',
    revision: 1,
    code: 'KTP',
    name: { id: 'KTP-el', en: 'Identity card' },
    fee: 25000,
    serviceDays: 3,
    requiredAttachments: [
      {
        kind: 'familyCard',
        label: { id: 'Kartu Keluarga', en: 'Family card' },
        reasons: [],
      },
      {
        kind: 'policeReport',
        label: { id: 'Surat kehilangan', en: 'Police loss report' },
        reasons: ['lost'],
      },
    ],
    optionalAttachments: [],
    formFields: [
      {
        key: 'birthPlace',
        label: { id: 'Tempat lahir', en: 'Place of birth' },
        type: 'text',
        required: true,
        options: [],
        reasons: [],
      },
    ],
    active: true,
    ...overrides,
  };
}

export function buildStageEvent(overrides) {
  return {
    id: '1',
    applicationId: 'application-1',
    fromState: 'Draft',
    toState: 'Submitted',
    note: '',
    at: '2027-01-05T02:12:00Z',
    ...overrides,
  };
}

export function buildAttachment(overrides) {
  return {
    id: 'attachment-1',
    applicationId: 'application-1',
    kind: 'familyCard',
    mime: 'image/jpeg',
    sizeBytes: 421_888,
    status: 'uploaded',
    createdAt: '2027-01-05T02:10:00Z',
    uploadedAt: '2027-01-05T02:10:05Z',
    ...overrides,
  };
}

export function buildPayment(overrides) {
  return {
    id: 'payment-1',
    applicationId: 'application-1',
    amount: 25000,
    currency: 'IDR',
    providerRef: 'PAY1',
    status: 'pending',
    createdAt: '2027-01-08T02:00:00Z',
    expiresAt: '2027-01-09T02:00:00Z',
    ...overrides,
  };
}

export function buildApplication(overrides) {
  return {
    id: 'application-1',
    uid: 'resident-1',
    typeId: 'type-ktp',
    documentType: buildDocumentType(),
    reference: 'KTP-27-00418',
    reason: 'new',
    formData: { birthPlace: 'Sleman' },
    state: 'Submitted',
    version: 2,
    applicant: buildApplicant(),
    fee: 25000,
    returnedItems: [],
    allowedActions: ['cancel'],
    createdAt: '2027-01-05T02:00:00Z',
    submittedAt: '2027-01-05T02:12:00Z',
    updatedAt: '2027-01-05T02:12:00Z',
    attachments: [buildAttachment()],
    events: [buildStageEvent()],
    payments: [],
    ...overrides,
  };
}
