import { hashKey } from '@tanstack/react-query';
import { localizeText } from '../../../i18n';
import { formatRupiah, joinWithDots } from '../../../utils/format';
import { timeZones } from './officeValues';

/**
 * Form fields that an edit conflict compares, shows and merges as one.
 * @typedef {{ labelKey: string, fieldNames: string[], formatValues: (values: object) => string }} FieldGroup
 */

const formatBothLanguages = ({ id, en }) => joinWithDots(id, en);

const formatLabels = definitions =>
  definitions.map(({ label }) => localizeText(label)).join(', ');

function buildFieldGroup(fieldName, labelKey, formatValue = String) {
  return {
    labelKey,
    fieldNames: [fieldName],
    formatValues: values => formatValue(values[fieldName]),
  };
}

/** @type {FieldGroup[]} */
export const typeFieldGroups = [
  buildFieldGroup('name', 'admin.details.name', formatBothLanguages),
  buildFieldGroup('serviceDays', 'admin.details.serviceDays'),
  buildFieldGroup('fee', 'admin.details.fee', formatRupiah),
  buildFieldGroup(
    'instructions',
    'admin.details.instructions',
    formatBothLanguages,
  ),
  // An attachment can move between the two lists, so merging them separately could drop or duplicate it.
  {
    labelKey: 'admin.editor.sections.attachments',
    fieldNames: ['requiredAttachments', 'optionalAttachments'],
    formatValues: ({ requiredAttachments, optionalAttachments }) =>
      formatLabels([...requiredAttachments, ...optionalAttachments]),
  },
  buildFieldGroup('formFields', 'admin.editor.sections.form', formatLabels),
];

/** @type {FieldGroup[]} */
export const officeFieldGroups = [
  buildFieldGroup('name', 'admin.details.name', formatBothLanguages),
  buildFieldGroup('regency', 'admin.office.regency', formatBothLanguages),
  buildFieldGroup('address', 'domain.profileFields.addressLine'),
  buildFieldGroup(
    'timeZone',
    'admin.office.timeZone',
    timeZone => timeZones[timeZone].name,
  ),
  buildFieldGroup('phone', 'admin.office.phone'),
  buildFieldGroup('email', 'admin.office.email'),
];

/** Compares the fields of `group` deeply. hashKey serializes values with their object keys sorted. */
export function isGroupDifferent(group, values, otherValues) {
  const serializeGroup = source =>
    hashKey(group.fieldNames.map(name => source[name]));
  return serializeGroup(values) !== serializeGroup(otherValues);
}
