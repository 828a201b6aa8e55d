import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequestCode } from './useRequestCode';
import { useSignInError } from './useSignInError';

const METHODS = ['phone', 'email'];

/** The form has a field for each sign-in method, so that switching keeps what was typed. */
export function useSignInForm({ office, onCodeSent }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { phone: '', email: '' } });
  const [chosenMethod, setChosenMethod] = useState('phone');
  const { error, waitSeconds, reportError, clearError } = useSignInError();
  const methods = METHODS.filter(
    name => !office || office.signInMethods.includes(name),
  );
  const method = methods.length === 1 ? methods[0] : chosenMethod;
  const invalidMessage = t(`auth.invalid.${method}`);

  const codeRequest = useRequestCode({
    onMutate: clearError,
    onError: showRequestError,
    onSuccess: ({ resendAfterSeconds }, identifier) =>
      onCodeSent({ method, identifier, resendAfterSeconds }),
  });

  function showRequestError(requestError) {
    if (requestError.code === 'validation_failed') {
      form.setError(method, { message: invalidMessage }, { shouldFocus: true });
    } else {
      reportError(requestError);
    }
  }

  function sendCode(values) {
    // The keyboard's Send key works while the button is busy or disabled.
    if (codeRequest.isPending || waitSeconds > 0) return;
    codeRequest.mutate(values[method].trim());
  }

  function changeMethod(newMethod) {
    clearError();
    form.clearErrors();
    setChosenMethod(newMethod);
  }

  return {
    control: form.control,
    // The server decides whether an identifier is well formed.
    rules: {
      validate: text => Boolean(text.trim()) || invalidMessage,
      onChange: clearError,
    },
    methods,
    method,
    error,
    waitSeconds,
    isSending: codeRequest.isPending,
    changeMethod,
    submitForm: form.handleSubmit(sendCode),
  };
}
