import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../components';
import { getStage, isOpen } from '../../applications/utils/stages';
import { MarkPrintedButton } from '../../production/components/MarkPrintedButton';
import { fulfilmentIcons } from '../../production/utils/fulfilmentIcons';

/** The office's next step for an application that is not in review, or the reason why it has none. */
export function NextStepAction({ application }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAllowed = action => application.allowedActions.includes(action);

  if (isAllowed('printed'))
    return <MarkPrintedButton application={application} />;
  if (isAllowed('dispatch') || isAllowed('deliver')) {
    return (
      <Button
        icon={fulfilmentIcons.delivery}
        label={t('review.next.delivery')}
        onPress={() =>
          navigation.navigate('Delivery', { applicationId: application.id })
        }
      />
    );
  }
  if (isAllowed('collect')) {
    return (
      <Button
        icon="qr-code-outline"
        label={t('review.next.handover')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Handover' })}
      />
    );
  }
  return isOpen(application) ? (
    <Notice
      tone="warning"
      icon="time-outline"
      message={t(`review.next.waiting.${getStage(application)}`)}
    />
  ) : (
    <Notice
      tone="neutral"
      icon="archive-outline"
      message={t('review.next.closed')}
    />
  );
}
