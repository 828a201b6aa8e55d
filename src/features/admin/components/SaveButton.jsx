import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../../components';

/** The button that runs `mutation`, under its error. */
export function SaveButton({
  mutation,
  error = mutation.error,
  label,
  onPress,
}) {
  const { t } = useTranslation();
  return (
    <SubmitButton
      error={error}
      label={label ?? t('common.save')}
      // A screen still receives presses while it animates out.
      isBusy={mutation.isPending || mutation.isSuccess}
      onPress={onPress}
    />
  );
}
