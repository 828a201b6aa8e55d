import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  OnlineButton,
  Screen,
  ScreenHeader,
  showToast,
  useAnnouncement,
} from '../../../components';
import { useReviewRun } from '../hooks/useReviewRun';

/** The end of a run in which the officer skipped every application that is still available. */
export function OnlySkippedState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const run = useReviewRun({
    onFinished: () => {
      showToast(t('queue.noneAvailable'));
      navigation.goBack();
    },
  });
  const title = t('review.skip.endTitle');
  useAnnouncement(title);

  const footer = (
    <>
      <OnlineButton
        variant="secondary"
        icon="refresh"
        label={t('review.skip.restart')}
        isBusy={run.isPending}
        onPress={run.restartRun}
      />
      <Button
        label={t('review.skip.backToQueue')}
        onPress={() => navigation.popToTop()}
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={t('review.title')} />} footer={footer}>
      <EmptyState
        icon="play-skip-forward"
        title={title}
        message={t('review.skip.endMessage', { count: run.skippedCount })}
      />
    </Screen>
  );
}
