import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, TextButton } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';

/** `review` is the result of useReview. Skipping discards an unsent decision, so it asks first. */
export function SkipButton({ review }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const { run, hasUnsentInput } = review;

  function confirmSkip() {
    setIsConfirming(false);
    run.skipApplication();
  }

  return (
    <>
      <TextButton
        label={t('review.skip.action')}
        aria-busy={run.isSkipping}
        disabled={!isOnline || run.isSkipping}
        onPress={
          hasUnsentInput ? () => setIsConfirming(true) : run.skipApplication
        }
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('common.discardTitle')}
          message={t('common.discardMessage')}
          confirmLabel={t('review.skip.discard')}
          cancelLabel={t('common.keepEditing')}
          onConfirm={confirmSkip}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
