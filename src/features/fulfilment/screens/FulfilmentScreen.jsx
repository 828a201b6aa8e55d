import { useTranslation } from 'react-i18next';
import { sharedQueryOptions } from '../../../api/queryOptions';
import {
  Card,
  EmptyState,
  QueryContent,
  Screen,
  ScreenHeader,
  ScreenTitle,
  Skeleton,
  SkeletonBlock,
  SkeletonListRow,
} from '../../../components';
import { useApplication } from '../../applications/hooks/useApplication';
import { FulfilmentForm } from '../components/FulfilmentForm';

export function FulfilmentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const applicationQuery = useApplication(
    route.params.applicationId,
    sharedQueryOptions,
  );
  const application = applicationQuery.data;
  if (application?.allowedActions.includes('fulfilment'))
    return <FulfilmentForm application={application} />;

  return (
    <Screen header={<ScreenHeader />}>
      <ScreenTitle title={t('fulfilment.title')} />
      <QueryContent query={applicationQuery} skeleton={<OptionsSkeleton />}>
        {() => (
          <EmptyState
            icon="print-outline"
            title={t('fulfilment.closed.title')}
            message={t('fulfilment.closed.message')}
            action={{
              label: t('applications.viewApplication'),
              onPress: () =>
                navigation.popTo('ApplicationDetail', {
                  applicationId: application.id,
                }),
            }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

function OptionsSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="60%" />
      <Card>
        <SkeletonListRow />
      </Card>
      <Card>
        <SkeletonListRow />
      </Card>
    </Skeleton>
  );
}
