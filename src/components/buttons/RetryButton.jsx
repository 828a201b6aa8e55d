import { useTranslation } from 'react-i18next';
import { Button } from './Button';

/** Retries one part of a screen. `itemName` tells a screen reader which part, when there are several. */
export function RetryButton({ itemName, onPress }) {
  const { t } = useTranslation();
  const label = t('common.retry');
  return (
    <Button
      isCompact
      variant="secondary"
      icon="refresh"
      label={label}
      aria-label={itemName ? `${label}: ${itemName}` : label}
      onPress={onPress}
    />
  );
}
