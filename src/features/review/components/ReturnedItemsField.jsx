import { useTranslation } from 'react-i18next';
import { ChoiceChip, Column, FieldError, Row, Text } from '../../../components';
import {
  listApplicantItems,
  listAttachmentItems,
  listFieldItems,
} from '../utils/reviewItems';

/** Selects the items at fault. `value` holds their API names, such as `attachment:familyCard`. */
export function ReturnedItemsField({ application, value, error, onChange }) {
  const { t } = useTranslation();
  const groups = [
    { name: 'attachments', items: listAttachmentItems(application) },
    { name: 'form', items: listFieldItems(application) },
    { name: 'applicant', items: listApplicantItems(application) },
  ].filter(({ items }) => items.length > 0);

  function toggleItem(item) {
    onChange(
      value.includes(item)
        ? value.filter(selectedItem => selectedItem !== item)
        : [...value, item],
    );
  }

  return (
    <Column gap="sm">
      {groups.map(({ name, items }) => (
        <Column key={name} gap="none">
          <Text role="heading" variant="overline" color="textSecondary">
            {t(`review.sections.${name}`)}
          </Text>
          <Row wrap gap="sm" rowGap="none">
            {items.map(({ item, label }) => (
              <ChoiceChip
                key={item}
                role="checkbox"
                label={label}
                isSelected={value.includes(item)}
                onPress={() => toggleItem(item)}
              />
            ))}
          </Row>
        </Column>
      ))}
      <FieldError message={error} />
    </Column>
  );
}
