import { useNavigationState } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components';
import { playSuccessHaptic } from '../../../utils/haptics';
import { isInReview } from '../utils/isInReview';
import { useDecision } from './useDecision';
import { useReviewRun } from './useReviewRun';

/**
 * The state of one review. It owns the forms, so typed text outlives the sheets and a conflict.
 * Decisions name the version that was opened; only `acceptNewVersion` advances it.
 */
export function useReview(application) {
  const { t } = useTranslation();
  const [reviewedApplication, setReviewedApplication] = useState(application);
  const [openAction, setOpenAction] = useState(null);
  const [isFinished, setIsFinished] = useState(false);
  // A duplicate opens above an unfinished review, which Review next could open a second time.
  const isAboveAnotherReview = useNavigationState(
    ({ routes }) => routes.filter(({ name }) => name === 'Review').length > 1,
  );
  const run = useReviewRun({ onFinished: () => setIsFinished(true) });

  const options = {
    applicationId: application.id,
    expectedVersion: reviewedApplication.version,
    onDecided(action) {
      const { reference } = application;
      playSuccessHaptic();
      showToast(t(`review.${action}.done`, { reference }));
      setOpenAction(null);
      if (isAboveAnotherReview) setIsFinished(true);
      else run.leaseNext();
    },
  };
  const decisions = {
    approve: useDecision(
      'approve',
      { fee: application.fee, note: '' },
      options,
    ),
    return: useDecision('return', { returnedItems: [], note: '' }, options),
    reject: useDecision('reject', { rejectReason: '' }, options),
  };

  const wasInReview = isInReview(reviewedApplication);
  // The live update of the officer's own decision can arrive before its response.
  const isOwnChange = Object.values(decisions).some(
    ({ mutation }) =>
      mutation.isPending || mutation.data?.version === application.version,
  );
  const hasNewVersion = application.version !== reviewedApplication.version;

  return {
    decisions,
    run,
    isFinished,
    wasInReview,
    hasConflict:
      hasNewVersion && !isOwnChange && (wasInReview || isInReview(application)),
    hasUnsentInput:
      isInReview(application) &&
      Object.values(decisions).some(({ isDirty }) => isDirty),
    openAction,
    openSheet: setOpenAction,
    closeSheet: () => setOpenAction(null),
    acceptNewVersion: () => setReviewedApplication(application),
  };
}
