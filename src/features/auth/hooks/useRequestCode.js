import { useMutation } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { useApi } from '../../../runtime/RuntimeContext';
import { selectLanguage } from '../../../store/slices/preferencesSlice';
import { requestCode } from '../api/authApi';

export const REQUEST_CODE_KEY = ['requestCode'];

/** A mutation that takes an identifier. During the cooldown it succeeds too, since the last code still works. */
export function useRequestCode(mutationOptions) {
  const api = useApi();
  const language = useSelector(selectLanguage);

  async function sendCode(identifier) {
    try {
      return await requestCode(api, { identifier, language });
    } catch (error) {
      if (error.code !== 'resend_cooldown') throw error;
      return { resendAfterSeconds: error.retryAfterSeconds };
    }
  }

  return useMutation({
    mutationKey: REQUEST_CODE_KEY,
    mutationFn: sendCode,
    ...mutationOptions,
  });
}
