import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { showErrorToast } from '../../../components';
import { useRuntime } from '../../../runtime/RuntimeContext';
import {
  getApplication,
  listApplications,
} from '../../applications/api/applicationsApi';
import { refreshPayment } from '../utils/paymentCache';

/** Shows the result of a checkout during which the system ended the app's process. */
export function usePaymentReturn() {
  const { adapters, api } = useRuntime();
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  useEffect(() => {
    async function showLatestPayment() {
      const payment = await findLatestPayment(api);
      if (!payment) return;
      navigation.navigate('ApplicationDetail', {
        applicationId: payment.applicationId,
      });
      await refreshPayment(api, queryClient, payment.id);
    }

    if (adapters.checkout.consumeReturnLink()) {
      showLatestPayment().catch(showErrorToast);
    }
  }, [adapters, api, navigation, queryClient]);
}

// The return link identifies no Payment, and the server may already have recorded it as paid.
async function findLatestPayment(api) {
  const { items } = await listApplications(api, {
    state: ['AwaitingPayment', 'Paid'],
  });
  const applications = await Promise.all(
    items.map(({ id }) => getApplication(api, id)),
  );
  return applications
    .flatMap(({ payments }) => payments)
    .sort(
      (first, second) =>
        Date.parse(first.createdAt) - Date.parse(second.createdAt),
    )
    .at(-1);
}
