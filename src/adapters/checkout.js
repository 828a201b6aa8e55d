import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

const RETURN_URL = 'lontar://payment-return';

export const checkout = {
  /** Resolves when the provider's page closes. Only the server knows whether it was paid. */
  async openCheckout(checkoutUrl) {
    await openAuthSessionAsync(checkoutUrl, RETURN_URL, {
      // Without it, iOS first asks for permission to "sign in" to the provider's site.
      preferEphemeralSession: true,
      // Keeps the page open on Android while the resident switches to a banking app.
      showInRecents: true,
    });
    clearInitialURL();
  },

  /** Returns true once after the return link has started the app. */
  consumeReturnLink() {
    if (!getLinkingURL()?.startsWith(RETURN_URL)) return false;
    clearInitialURL();
    return true;
  },
};
