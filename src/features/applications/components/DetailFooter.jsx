import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useStartApplication } from '../../apply/hooks/useStartApplication';
import { PaymentActions } from '../../payment/components/PaymentActions';
import { PaymentNotice } from '../../payment/components/PaymentNotice';
import { findPayment } from '../../payment/utils/paymentResults';
import { getNextAction } from '../utils/nextAction';

/** The application's main action. With nothing to do, that is its receipt. */
export function DetailFooter({ application }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startApplication, resumeDraft } = useStartApplication();
  const { id, state, typeId, reason, formData } = application;
  const nextAction = getNextAction(application);
  const openScreen = routeName =>
    navigation.navigate(routeName, { applicationId: id });

  if (state === 'Draft') {
    return (
      <Button
        label={t('applications.actions.resumeDraft')}
        onPress={() => resumeDraft(id)}
      />
    );
  }
  if (state === 'Rejected' || state === 'Cancelled') {
    return (
      <Button
        label={t('applications.actions.applyAgain')}
        onPress={() => startApplication({ typeId, reason, formData })}
      />
    );
  }
  if (!nextAction) {
    return (
      <Button
        variant="secondary"
        icon="receipt-outline"
        label={t('applications.actions.receipt')}
        onPress={() => openScreen('Receipt')}
      />
    );
  }
  if (nextAction.name === 'pay') {
    return (
      <PaymentActions
        application={application}
        onPay={() => openScreen(nextAction.routeName)}
      />
    );
  }

  const paidPayment = state === 'Paid' && findPayment(application, 'paid');
  return (
    <>
      {paidPayment && <PaymentNotice payment={paidPayment} />}
      <Button
        label={t(`applications.actions.${nextAction.name}`)}
        onPress={() => openScreen(nextAction.routeName)}
      />
    </>
  );
}
