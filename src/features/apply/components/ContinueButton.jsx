import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';

/** With `blockedLabel` the button is disabled and shows that label as the reason. */
export function ContinueButton({ blockedLabel, onPress }) {
  const { t } = useTranslation();
  return (
    <Button
      label={blockedLabel || t('common.continue')}
      trailingIcon={blockedLabel ? undefined : 'arrow-forward'}
      disabled={Boolean(blockedLabel)}
      onPress={onPress}
    />
  );
}
