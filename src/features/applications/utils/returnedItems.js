import { i18n, localizeText } from '../../../i18n';

/** Returns the label of `item`, which reads `attachment:<kind>`, `field:<key>` or `profile:<key>`. */
export function getItemLabel(documentType, item) {
  const [itemType, name] = item.split(':');
  if (itemType === 'profile') return i18n.t(`domain.profileFields.${name}`);

  const { formFields, requiredAttachments, optionalAttachments } = documentType;
  const definition =
    itemType === 'field'
      ? formFields.find(({ key }) => key === name)
      : [...requiredAttachments, ...optionalAttachments].find(
          ({ kind }) => kind === name,
        );
  return localizeText(definition.label);
}
