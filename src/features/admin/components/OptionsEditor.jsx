import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, Row, SectionLabel, Text } from '../../../components';
import { getOptionValues } from '../utils/definitionValues';
import { isProtectedOption, MAX_OPTION_COUNT } from '../utils/typeRules';
import { AddButton } from './AddButton';
import { LocalizedTextFields } from './LocalizedTextFields';
import { MoveButtons } from './MoveButtons';

/** The options of the select field that `form` edits. At least one remains. */
export function OptionsEditor({ form }) {
  const { t } = useTranslation();
  const list = useFieldArray({ control: form.control, name: 'options' });
  const optionCount = list.fields.length;

  return (
    <>
      <SectionLabel>{t('admin.options.title')}</SectionLabel>
      {list.fields.map((option, index) => {
        const label = t('admin.options.label', { position: index + 1 });
        const isRemovable =
          optionCount > 1 && !isProtectedOption(form.getValues(), option);
        return (
          <Card key={option.id}>
            <Row gap="xs">
              <Text fill variant="subheading">
                {label}
              </Text>
              {optionCount > 1 && (
                <MoveButtons list={list} index={index} label={label} />
              )}
              {isRemovable && (
                <IconButton
                  icon="close"
                  label={t('admin.removeItem', { label })}
                  onPress={() => list.remove(index)}
                />
              )}
            </Row>
            <LocalizedTextFields
              form={form}
              name={`options.${index}.label`}
              label={label}
            />
          </Card>
        );
      })}
      <AddButton
        label={t('admin.options.add')}
        itemCount={optionCount}
        limit={MAX_OPTION_COUNT}
        onPress={() =>
          list.append(getOptionValues(), {
            focusName: `options.${optionCount}.label.id`,
          })
        }
      />
    </>
  );
}
