import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { selectByReason } from '../../src/features/catalog/utils/selectByReason';
import { sendRequest } from './api';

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
