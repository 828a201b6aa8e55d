const CLOSE_POLL_INTERVAL_MS = 200;

export const checkout = {
  async openCheckout(checkoutUrl) {
    const popup = window.open(checkoutUrl, '_blank', 'width=390,height=760');
    if (!popup) throw new Error('the browser blocked the checkout pop-up');
    // A cross-origin window sends its opener no close event.
    while (!popup.closed) {
      await new Promise(resolve => setTimeout(resolve, CLOSE_POLL_INTERVAL_MS));
    }
  },

  consumeReturnLink: () => false,
};
