import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useStartApplication } from '../../apply/hooks/useStartApplication';
import { PaymentActions } from '../../payment/components/PaymentActions';
import { PaymentNotice } from '../../payment/components/PaymentNotice';
import { findPayment } from '../../payment/utils/paymentResults';
import { getMainAction } from '../utils/nextAction';

export function DetailFooter({ application }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startApplication, resumeDraft } = useStartApplication();
  const { id, typeId, reason, formData } = application;
  const action = getMainAction(application);
  const paidPayment = findPayment(application, 'paid');

  function runAction() {
    if (action.name === 'resumeDraft') {
      resumeDraft(id);
    } else if (action.name === 'applyAgain') {
      startApplication({ typeId, reason, formData });
    } else {
      navigation.navigate(action.routeName, { applicationId: id });
    }
  }

  if (action.name === 'pay') {
    return <PaymentActions application={application} onPay={runAction} />;
  }
  return (
    <>
      {action.name === 'fulfilment' && paidPayment && (
        <PaymentNotice payment={paidPayment} />
      )}
      <Button
        variant={action.name === 'receipt' ? 'secondary' : 'primary'}
        label={t(`applications.actions.${action.name}`)}
        onPress={runAction}
      />
    </>
  );
}
