import { buildOptionalText, getLocalizedValues } from './localizedValues';

// The server generates an empty kind, key or option value from the label.
const NEW_ATTACHMENT = { kind: '', reasons: [] };
const NEW_OPTION = { value: '' };
const NEW_FIELD = {
  key: '',
  type: 'text',
  required: true,
  options: [],
  reasons: [],
};

export function getAttachmentValues(required, attachment = NEW_ATTACHMENT) {
  return {
    ...attachment,
    label: getLocalizedValues(attachment.label),
    hint: getLocalizedValues(attachment.hint),
    required,
  };
}

export function buildAttachmentDef({ kind, label, hint, reasons }) {
  return { kind, label, hint: buildOptionalText(hint), reasons };
}

export function getOptionValues(option = NEW_OPTION) {
  return { ...option, label: getLocalizedValues(option.label) };
}

/** A field without options gets a blank one, which appears if its type becomes select. */
export function getFieldValues(field = NEW_FIELD) {
  const options = field.options.length > 0 ? field.options : [NEW_OPTION];
  return {
    ...field,
    label: getLocalizedValues(field.label),
    options: options.map(getOptionValues),
  };
}

export function buildFieldDef(values) {
  return { ...values, options: values.type === 'select' ? values.options : [] };
}

/** Gives an unsaved field and its options the unique keys that the resident's form needs. */
export function buildPreviewField(field) {
  return {
    ...field,
    key: field.key || field.id,
    options: field.options.map((option, index) => ({
      ...option,
      value: option.value || `unsaved-${index}`,
    })),
  };
}
