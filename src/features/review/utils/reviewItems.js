import { i18n, localizeText } from '../../../i18n';
import { extractDigits } from '../../../utils/format';
import { formatFieldValue } from '../../catalog/utils/formValues';
import { selectByReason } from '../../catalog/utils/selectByReason';
import { formatProfileValue } from '../../profile/utils/formatProfileValue';
import {
  IDENTITY_FIELDS,
  RESIDENCE_FIELDS,
} from '../../profile/utils/profileValues';

/**
 * A part of an application that an officer can return. `item` is its name in the API.
 * `previousText` is defined when the latest resubmission changed the value.
 * @typedef {{ item: string, label: string, text?: string, copyText?: string, previousText?: string }} ReviewItem
 */

const APPLICANT_KEYS = [...IDENTITY_FIELDS, ...RESIDENCE_FIELDS];

// These are shown in groups of four digits, but other systems take them without spaces.
const NUMBER_KEYS = ['nik', 'kkNumber', 'phone'];

/** @returns {ReviewItem[]} */
export function listAttachmentItems({ documentType, reason }) {
  const { requiredAttachments, optionalAttachments } = documentType;
  const definitions = [...requiredAttachments, ...optionalAttachments];
  return selectByReason(definitions, reason).map(({ kind, label }) => ({
    item: `attachment:${kind}`,
    label: localizeText(label),
  }));
}

/** @returns {ReviewItem[]} */
export function listFieldItems({ documentType, reason, formData, changes }) {
  return selectByReason(documentType.formFields, reason).map(field => {
    const item = `field:${field.key}`;
    const text = formatFieldValue(field, formData[field.key]);
    const change = findChange(changes, item);
    return {
      item,
      label: localizeText(field.label),
      text,
      copyText: text,
      previousText: change && formatFieldValue(field, change.previousValue),
    };
  });
}

/** @returns {ReviewItem[]} */
export function listApplicantItems({ applicant, changes }) {
  return APPLICANT_KEYS.map(key => {
    const item = `profile:${key}`;
    const text = formatProfileValue(key, applicant[key]);
    const change = findChange(changes, item);
    return {
      item,
      label: i18n.t(`domain.profileFields.${key}`),
      text,
      copyText: NUMBER_KEYS.includes(key) ? extractDigits(text) : text,
      previousText: change && formatProfileValue(key, change.previousValue),
    };
  });
}

/** @returns {(ReviewItem & { isChanged: boolean })[]} The items of the latest return. */
export function listReturnedItems(application) {
  return [
    ...listAttachmentItems(application),
    ...listFieldItems(application),
    ...listApplicantItems(application),
  ]
    .filter(({ item }) => application.returnedItems.includes(item))
    .map(reviewItem => ({
      ...reviewItem,
      isChanged: Boolean(findChange(application.changes, reviewItem.item)),
    }));
}

function findChange(changes, item) {
  return changes?.find(change => change.item === item);
}
