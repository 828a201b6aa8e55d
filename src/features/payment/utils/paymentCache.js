import { getApplicationKey } from '../../../api/queryKeys';
import {
  invalidateApplication,
  invalidateApplicationLists,
} from '../../applications/utils/applicationCache';
import { syncPayment } from '../api/paymentsApi';

/** Caches `payment` as the latest Payment of its application. */
export function storePayment(queryClient, payment) {
  queryClient.setQueryData(
    getApplicationKey(payment.applicationId),
    application =>
      application && {
        ...application,
        payments: [
          ...application.payments.filter(({ id }) => id !== payment.id),
          payment,
        ],
      },
  );
}

/** Has the server query the gateway, then refetches the application, whose state may have changed. */
export async function refreshPayment(api, queryClient, paymentId) {
  const payment = await syncPayment(api, paymentId);
  storePayment(queryClient, payment);
  invalidateApplicationLists(queryClient);
  await invalidateApplication(queryClient, payment.applicationId);
  return payment;
}
