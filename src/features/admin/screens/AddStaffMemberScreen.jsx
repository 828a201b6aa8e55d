import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  DiscardGuard,
  FormField,
  Screen,
  ScreenHeader,
  ScreenTitle,
  showToast,
} from '../../../components';
import { applyFieldErrors, getErrorMessage } from '../../../utils/errors';
import { getReturnKeyProps } from '../../../utils/getReturnKeyProps';
import { requiredRules } from '../../../utils/validation';
import { useOffice } from '../../catalog/hooks/useOffice';
import { RoleField } from '../components/RoleField';
import { SaveButton } from '../components/SaveButton';
import { useCreateStaffMember } from '../hooks/useStaff';
import { getIdentifierKind, getIdentifierRules } from '../utils/staffRules';

export function AddStaffMemberScreen() {
  const { t } = useTranslation();
  const identifierKind = getIdentifierKind(useOffice().data);
  const form = useForm({
    defaultValues: { fullName: '', identifier: '', role: 'officer' },
  });

  function showFieldErrors(error) {
    applyFieldErrors(form, error, {
      invalid: t(`admin.staff.identifiers.${identifierKind}.invalid`),
    });
    if (isIdentifierInUse(error))
      form.setError(
        'identifier',
        { message: getErrorMessage(error) },
        { shouldFocus: true },
      );
  }

  const mutation = useCreateStaffMember({
    onSuccess: ({ fullName }) =>
      showToast(t('admin.staff.created', { fullName })),
    onError: showFieldErrors,
  });
  const footer = (
    <SaveButton
      mutation={mutation}
      error={isIdentifierInUse(mutation.error) ? null : mutation.error}
      label={t('admin.staff.create')}
      onPress={form.handleSubmit(values => mutation.mutate(values))}
    />
  );

  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <ScreenTitle
        title={t('admin.staff.addTitle')}
        subtitle={t('admin.staff.addSubtitle')}
      />
      <FormField
        control={form.control}
        name="fullName"
        label={t('domain.profileFields.fullName')}
        hint={t('admin.staff.fullNameHint')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        rules={requiredRules}
        {...getReturnKeyProps(form, 'identifier')}
      />
      <FormField
        control={form.control}
        name="identifier"
        label={t(`admin.staff.identifiers.${identifierKind}.label`)}
        inputMode={identifierKind === 'phone' ? 'tel' : 'email'}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        rules={getIdentifierRules(identifierKind)}
        {...getReturnKeyProps(form)}
      />
      <FormField component={RoleField} control={form.control} name="role" />
      <DiscardGuard
        hasChanges={form.formState.isDirty}
        isSaved={mutation.isSuccess}
      />
    </Screen>
  );
}

function isIdentifierInUse(error) {
  return error?.code === 'identifier_in_use';
}
