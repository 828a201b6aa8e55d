import { buildOptionalText, getLocalizedValues } from './localizedValues';

const DEFAULT_SERVICE_DAYS = 3;

/** A new type starts with the reason-specific attachments that all `documentTypes` share, such as the police report. */
export function buildNewType(documentTypes) {
  const isShared = ({ kind }) =>
    documentTypes.every(({ requiredAttachments }) =>
      requiredAttachments.some(attachment => attachment.kind === kind),
    );
  const candidates = documentTypes[0]?.requiredAttachments ?? [];
  return {
    code: 'OTHER',
    fee: 0,
    serviceDays: DEFAULT_SERVICE_DAYS,
    requiredAttachments: candidates.filter(
      attachment => attachment.reasons.length > 0 && isShared(attachment),
    ),
    optionalAttachments: [],
    formFields: [],
    active: true,
  };
}

export function getTypeValues(documentType) {
  return {
    code: documentType.code,
    name: getLocalizedValues(documentType.name),
    instructions: getLocalizedValues(documentType.instructions),
    fee: documentType.fee,
    serviceDays: String(documentType.serviceDays),
    requiredAttachments: documentType.requiredAttachments,
    optionalAttachments: documentType.optionalAttachments,
    formFields: documentType.formFields,
  };
}

/** Converts the editor's values, whose rows carry the `id` of useFieldArray, to a DocumentTypeInput. */
export function buildTypeInput(values) {
  return {
    ...values,
    instructions: buildOptionalText(values.instructions),
    serviceDays: Number(values.serviceDays),
    requiredAttachments: values.requiredAttachments.map(omitId),
    optionalAttachments: values.optionalAttachments.map(omitId),
    formFields: values.formFields.map(omitId),
  };
}

function omitId({ id, ...definition }) {
  return definition;
}
