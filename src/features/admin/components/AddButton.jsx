import { useTranslation } from 'react-i18next';
import { Button, FooterHint } from '../../../components';

/** Adds to a list of `itemCount` items. At `limit` it is disabled and says why. */
export function AddButton({ label, itemCount, limit, onPress }) {
  const { t } = useTranslation();
  const isAtLimit = itemCount >= limit;
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon="add"
        label={label}
        disabled={isAtLimit}
        onPress={onPress}
      />
      {isAtLimit && (
        <FooterHint>{t('admin.limitReached', { limit })}</FooterHint>
      )}
    </>
  );
}
