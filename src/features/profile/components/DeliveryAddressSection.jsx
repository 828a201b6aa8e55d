import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OptionCard, SectionLabel } from '../../../components';
import { AddressFields } from './AddressFields';
import { PostalCodeField } from './PostalCodeField';

/** The optional delivery address of profile setup. Only the selected option's fields are validated. */
export function DeliveryAddressSection({ form }) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
  } = useController({ control: form.control, name: 'deliveryOption' });

  const getOptionProps = option => ({
    title: t(`profile.setup.deliveryOptions.${option}.title`),
    description: t(`profile.setup.deliveryOptions.${option}.description`),
    isSelected: value === option,
    onPress: () => onChange(option),
  });

  return (
    <>
      <SectionLabel>{t('profile.setup.delivery')}</SectionLabel>
      <OptionCard icon="time-outline" {...getOptionProps('none')} />
      <OptionCard icon="home-outline" {...getOptionProps('home')}>
        <PostalCodeField form={form} name="homePostalCode" />
      </OptionCard>
      <OptionCard icon="location-outline" {...getOptionProps('other')}>
        <AddressFields form={form} namePrefix="deliveryAddress." />
      </OptionCard>
    </>
  );
}
