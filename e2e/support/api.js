import { randomInt, randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { testLogins } from '../../dev/testLogins';
import { buildApplicant } from '../../testkit/factories';
import { API_PORT, API_URL, getApiUrl } from './environment';

/** Sends JSON, or a Buffer as it is, and returns the response body. Throws on a status above 299. */
export async function sendRequest(method, path, body, accessToken) {
  const response = await fetch(new URL(path, API_URL), {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok)
    throw new Error(`${method} ${path} gave ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

export function generateEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export async function getLatestCode(identifier, apiPort = API_PORT) {
  const { code } = await sendRequest(
    'GET',
    `${getApiUrl(apiPort)}/dev/codes?identifier=${encodeURIComponent(identifier)}`,
  );
  return code;
}

function createUser(identifier, credentials) {
  return {
    identifier,
    credentials,
    send: (method, path, body) =>
      sendRequest(method, path, body, credentials.accessToken),
  };
}

export async function signIn(identifier) {
  await sendRequest('POST', '/auth/request-code', { identifier });
  const code = await getLatestCode(identifier);
  return createUser(
    identifier,
    await sendRequest('POST', '/auth/verify', {
      identifier,
      code,
      language: 'en',
    }),
  );
}

/** Signs in as one of `testLogins`. Parallel workers compete for its one pending code, hence the retry. */
export async function signInAsTestLogin(name) {
  let user;
  await expect(async () => {
    user = await signIn(testLogins[name]);
  }).toPass();
  return user;
}

export async function createResident(profileOverrides) {
  const resident = await signIn(generateEmail());
  // Digits 7 to 12 encode the factory's birth date; the rest is random so that tests do not flag each other as duplicates.
  const nik = `${randomInt(340_000, 349_999)}520390${randomInt(9000, 9999)}`;
  await resident.send(
    'PUT',
    '/me',
    buildApplicant({ nik, ...profileOverrides }),
  );
  return resident;
}

export async function createStaffMember(overrides) {
  const administrator = await signInAsTestLogin('administrator');
  const identifier = generateEmail();
  await administrator.send('POST', '/staff', {
    identifier,
    fullName: 'Wahyu Nugroho',
    role: 'officer',
    ...overrides,
  });
  return signIn(identifier);
}

export function createAddress(resident, overrides) {
  return resident.send('POST', '/me/addresses', {
    label: 'Rumah',
    recipient: 'Siti Rahma',
    line: 'Jl. Melati 12, RT 03 RW 05',
    village: 'Caturtunggal',
    district: 'Depok',
    postalCode: '55281',
    ...overrides,
  });
}
