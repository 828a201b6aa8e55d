import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  DiscardGuard,
  FormField,
  Screen,
  ScreenHeader,
  ScreenTitle,
  SectionLabel,
  showToast,
  Text,
} from '../../../components';
import { applyFieldErrors } from '../../../utils/errors';
import { getReturnKeyProps } from '../../../utils/getReturnKeyProps';
import { requiredRules } from '../../../utils/validation';
import { useOffice } from '../../catalog/hooks/useOffice';
import { ChoiceField } from '../components/ChoiceField';
import { LocalizedTextFields } from '../components/LocalizedTextFields';
import { SaveEditsButton } from '../components/SaveEditsButton';
import { useEditConflict } from '../hooks/useEditConflict';
import { useUpdateOffice } from '../hooks/useUpdateOffice';
import { officeFieldGroups } from '../utils/fieldGroups';
import { getOfficeDetailValues, timeZones } from '../utils/officeValues';

/** Opens from screens that have loaded the office. */
export function OfficeDetailsScreen() {
  const { t } = useTranslation();
  const office = useOffice().data;
  const form = useForm({ defaultValues: getOfficeDetailValues(office) });
  const conflict = useEditConflict({
    form,
    record: office,
    getFormValues: getOfficeDetailValues,
    fieldGroups: officeFieldGroups,
  });
  const mutation = useUpdateOffice({
    onSuccess: () => showToast(t('admin.office.saved')),
    onError: error => applyFieldErrors(form, error),
  });
  const saveDetails = form.handleSubmit(values =>
    mutation.mutate(latestOffice => ({
      ...values,
      expectedRevision: conflict.getExpectedRevision(latestOffice),
    })),
  );

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <SaveEditsButton
          mutation={mutation}
          conflict={conflict}
          onPress={saveDetails}
        />
      }
    >
      <ScreenTitle
        title={t('admin.office.detailsTitle')}
        subtitle={t('admin.office.detailsSubtitle')}
      />
      <LocalizedTextFields
        form={form}
        name="name"
        label={t('admin.details.name')}
      />
      <LocalizedTextFields
        form={form}
        name="regency"
        label={t('admin.office.regency')}
        hint={t('admin.office.regencyHint')}
      />

      <SectionLabel>{t('admin.office.contact')}</SectionLabel>
      <FormField
        multiline
        control={form.control}
        name="address"
        label={t('domain.profileFields.addressLine')}
        autoCapitalize="words"
        rules={requiredRules}
      />
      <FormField
        component={ChoiceField}
        control={form.control}
        name="timeZone"
        label={t('admin.office.timeZone')}
        options={Object.entries(timeZones).map(([value, { name, offset }]) => ({
          value,
          graphic: <Text variant="subheading">{name}</Text>,
          label: offset,
        }))}
      />
      <FormField
        control={form.control}
        name="phone"
        label={t('admin.office.phone')}
        labelNote={t('common.optional')}
        inputMode="tel"
        {...getReturnKeyProps(form, 'email')}
      />
      <FormField
        control={form.control}
        name="email"
        label={t('admin.office.email')}
        labelNote={t('common.optional')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...getReturnKeyProps(form)}
      />
      <DiscardGuard
        hasChanges={form.formState.isDirty}
        isSaved={mutation.isSuccess}
      />
    </Screen>
  );
}
