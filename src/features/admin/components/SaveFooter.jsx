import { useTranslation } from 'react-i18next';
import { ErrorNotice, OnlineButton } from '../../../components';

/** The button that runs `mutation`, under its error. */
export function SaveFooter({
  mutation,
  error = mutation.error,
  label,
  onPress,
}) {
  const { t } = useTranslation();
  return (
    <>
      <ErrorNotice error={error} />
      <OnlineButton
        label={label ?? t('common.save')}
        // A screen still receives presses while it animates out.
        isBusy={mutation.isPending || mutation.isSuccess}
        onPress={onPress}
      />
    </>
  );
}
