import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChip, Column, FormField, ScrollRow } from '../../../components';
import { getReturnKeyProps } from '../../../utils/getReturnKeyProps';
import { requiredRules } from '../../../utils/validation';

const COMMON_COURIERS = [
  'Pos Indonesia',
  'JNE',
  'J&T Express',
  'TIKI',
  'SiCepat',
];

export function TrackingFields({ form }) {
  const { t } = useTranslation();
  const courier = useWatch({ control: form.control, name: 'courier' });

  function selectCourier(name) {
    form.setValue('courier', name, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <Column gap="xs">
        <FormField
          control={form.control}
          name="courier"
          rules={requiredRules}
          label={t('applications.fulfilment.courier')}
          placeholder={t('production.tracking.courierPlaceholder')}
          autoCapitalize="words"
          autoCorrect={false}
          {...getReturnKeyProps(form, 'trackingNo')}
        />
        <ScrollRow>
          {COMMON_COURIERS.map(name => (
            <ChoiceChip
              key={name}
              label={name}
              isSelected={name === courier}
              onPress={() => selectCourier(name)}
            />
          ))}
        </ScrollRow>
      </Column>
      <FormField
        control={form.control}
        name="trackingNo"
        rules={requiredRules}
        label={t('applications.fulfilment.trackingNumber')}
        hint={t('production.tracking.hint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        {...getReturnKeyProps(form)}
      />
    </>
  );
}
