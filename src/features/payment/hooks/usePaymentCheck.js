import { useMutation, useQueryClient } from '@tanstack/react-query';
import { showErrorToast } from '../../../components';
import { useApi } from '../../../runtime/RuntimeContext';
import { refreshPayment } from '../utils/paymentCache';

/** A mutation that asks for the current status of a pending Payment. */
export function usePaymentCheck(paymentId) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => refreshPayment(api, queryClient, paymentId),
    onError: showErrorToast,
  });
}
