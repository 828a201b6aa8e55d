import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components';
import { useReviewNext } from '../../queue/hooks/useReviewNext';

// The server's limit on NextReviewInput.skippedIds.
const MAX_SKIPPED_COUNT = 100;

/**
 * Advances the Review screen through the queue. The run's state is the route's parameters, so it ends with the screen.
 * `onFinished` runs when no application is available and none was skipped.
 */
export function useReviewRun({ onFinished }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    applicationId,
    leasedApplication,
    filters,
    skippedIds = [],
  } = useRoute().params;

  // setParams starts no screen transition, which iOS would drop while a sheet is closing.
  const reviewNext = useReviewNext({
    onLeased: (application, input) =>
      navigation.setParams({
        applicationId: application.id,
        leasedApplication: application,
        skippedIds: input.skippedIds,
        hasOnlySkippedLeft: false,
      }),
    onQueueEmpty: input => {
      if (input.skippedIds.length === 0) {
        onFinished();
      } else {
        navigation.setParams({
          skippedIds: input.skippedIds,
          hasOnlySkippedLeft: true,
        });
      }
    },
  });

  function leaseNextExcept(applicationIds) {
    reviewNext.mutate({ ...filters, skippedIds: applicationIds });
  }

  function skipApplication() {
    if (skippedIds.length < MAX_SKIPPED_COUNT) {
      leaseNextExcept([...skippedIds, applicationId]);
    } else {
      showToast(t('review.skip.limit', { limit: MAX_SKIPPED_COUNT }), 'error');
    }
  }

  return {
    skippedCount: skippedIds.length,
    canSkip: leasedApplication !== undefined,
    isPending: reviewNext.isPending,
    isSkipping:
      reviewNext.isPending &&
      reviewNext.variables.skippedIds.includes(applicationId),
    leaseNext: () => leaseNextExcept(skippedIds),
    restartRun: () => leaseNextExcept([]),
    skipApplication,
  };
}
