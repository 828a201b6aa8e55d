export const resultAppearances = {
  paid: { tone: 'success', icon: 'checkmark-circle-outline' },
  pending: { tone: 'info', icon: 'time-outline' },
  cancelled: { tone: 'warning', icon: 'information-circle-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
  expired: { tone: 'warning', icon: 'hourglass-outline' },
  refund_due: { tone: 'info', icon: 'arrow-undo-outline' },
  refunded: { tone: 'success', icon: 'arrow-undo-outline' },
};

export const tonesByFeeStatus = {
  free: 'success',
  paid: 'success',
  unpaid: 'warning',
  unconfirmed: 'info',
  void: 'neutral',
};

/** Returns the Payment's status, except that a cancellation is not called a failure. */
export function getPaymentResult({ status, failureReason }) {
  return failureReason === 'cancelled' ? 'cancelled' : status;
}

export function findPayment({ payments }, status) {
  return payments.find(payment => payment.status === status);
}

export function listRefunds({ payments }) {
  return payments.filter(
    ({ status }) => status === 'refund_due' || status === 'refunded',
  );
}

/** @returns {'free' | 'paid' | 'unpaid' | 'void' | 'unconfirmed'} */
export function getFeeStatus(application) {
  const { fee, state } = application;
  if (fee === 0) return 'free';
  if (findPayment(application, 'paid')) return 'paid';
  if (state === 'AwaitingPayment') return 'unpaid';
  if (state === 'Rejected' || state === 'Cancelled') return 'void';
  return 'unconfirmed';
}
