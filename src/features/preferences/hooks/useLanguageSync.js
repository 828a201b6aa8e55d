import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { queryKeys } from '../../../api/queryKeys';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useApi } from '../../../runtime/RuntimeContext';
import { selectLanguage } from '../../../store/slices/preferencesSlice';
import { useProfile } from '../../profile/hooks/useProfile';
import { updateLanguage } from '../api/languageApi';

/** Keeps the account's language, which email, SMS and exports use, equal to the app's. */
export function useLanguageSync() {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const appLanguage = useSelector(selectLanguage);
  const accountLanguage = useProfile().data?.language;
  const { mutate: saveLanguage } = useMutation({
    mutationFn: language => updateLanguage(api, language),
    onSuccess: (_result, language) =>
      queryClient.setQueryData(queryKeys.profile, profile => ({
        ...profile,
        language,
      })),
  });

  useEffect(() => {
    if (isOnline && accountLanguage && accountLanguage !== appLanguage)
      saveLanguage(appLanguage);
  }, [isOnline, accountLanguage, appLanguage, saveLanguage]);
}
