import { useTranslation } from 'react-i18next';
import {
  ChoiceChip,
  Column,
  FieldError,
  Row,
  ScrollRow,
  Text,
} from '../../../components';
import { toggleItem } from '../../../utils/arrays';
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
    // Wrapped, these eight chips would push the note out of view on a small phone.
    {
      name: 'applicant',
      items: listApplicantItems(application),
      isScrollable: true,
    },
  ].filter(({ items }) => items.length > 0);

  const renderChip = ({ item, label }) => (
    <ChoiceChip
      key={item}
      role="checkbox"
      label={label}
      isSelected={value.includes(item)}
      onPress={() => onChange(toggleItem(value, item))}
    />
  );

  return (
    <Column>
      {groups.map(({ name, items, isScrollable }) => (
        <Column key={name} gap="none">
          <Text role="heading" variant="overline" color="textSecondary">
            {t(`review.sections.${name}`)}
          </Text>
          {isScrollable ? (
            <ScrollRow>{items.map(renderChip)}</ScrollRow>
          ) : (
            <Row wrap gap="sm" rowGap="none">
              {items.map(renderChip)}
            </Row>
          )}
        </Column>
      ))}
      <FieldError message={error} />
    </Column>
  );
}
