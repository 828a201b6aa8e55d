import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { playErrorHaptic, playSuccessHaptic } from '../../../utils/haptics';
import { invalidateApplication } from '../../applications/utils/applicationCache';
import { startPayment } from '../api/paymentsApi';
import { refreshPayment, storePayment } from '../utils/paymentCache';
import { getPaymentResult } from '../utils/paymentResults';

/** A mutation that opens the provider's page and resolves with the Payment after the page closes. */
export function useCheckout(applicationId) {
  const { adapters, api } = useRuntime();
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  async function runCheckout() {
    const payment = await startPayment(api, applicationId);
    storePayment(queryClient, payment);
    // On a slow connection the resident may have left the screen by now.
    if (payment.checkoutUrl && navigation.isFocused()) {
      await adapters.checkout.openCheckout(api.resolveUrl(payment.checkoutUrl));
    }
    // Money may have been taken, so a failed sync leaves the Payment pending for the server to poll.
    return refreshPayment(api, queryClient, payment.id).catch(() => payment);
  }

  return useMutation({
    mutationFn: runCheckout,
    onSuccess: payment => {
      const result = getPaymentResult(payment);
      if (result === 'paid') playSuccessHaptic();
      if (result === 'failed') playErrorHaptic();
    },
    onError: error => {
      if (error.status === 409)
        invalidateApplication(queryClient, applicationId);
    },
  });
}
