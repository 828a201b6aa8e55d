import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  ErrorNotice,
  FormField,
  OnlineButton,
  SheetContent,
} from '../../../components';
import { fonts, textVariants } from '../../../theme';
import { getErrorMessage } from '../../../utils/errors';
import { normalizePickupCode, validatePickupCode } from '../utils/pickupCode';

const isUnknownCode = error => error?.code === 'pickup_code_unknown';

/** `mutation` looks a code up. An unknown code stays in the field, to be corrected. */
export function TypedCodeForm({ mutation, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { pickupCode: '' } });

  function showUnknownCode(error) {
    if (isUnknownCode(error))
      form.setError('pickupCode', { message: getErrorMessage(error) });
  }

  const submitCode = form.handleSubmit(({ pickupCode }) =>
    mutation.mutate(normalizePickupCode(pickupCode), {
      onError: showUnknownCode,
    }),
  );

  const footer = (
    <>
      {!isUnknownCode(mutation.error) && <ErrorNotice error={mutation.error} />}
      <OnlineButton
        label={t('handover.typed.submit')}
        isBusy={mutation.isPending}
        onPress={submitCode}
      />
    </>
  );
  return (
    <SheetContent
      title={t('handover.typed.title')}
      footer={footer}
      onClose={onClose}
    >
      <FormField
        autoFocus
        control={form.control}
        name="pickupCode"
        rules={{ validate: validatePickupCode }}
        label={t('applications.pickup.title')}
        hint={t('handover.typed.hint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.code}
        onSubmitEditing={submitCode}
      />
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fonts.bold,
    fontSize: textVariants.display.fontSize,
    letterSpacing: 4,
    textAlign: 'center',
  },
});
