import { sendRequest } from './api';
import { getButton } from './app';

/** Presses Pay on the Payment screen and returns the fake provider's pop-up. */
export async function openCheckout(page) {
  await page.getByRole('heading', { name: 'Pay the fee' }).waitFor();
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: /pay Rp/i }).click();
  return popup;
}

/** `buttonName` is that of a button on the fake provider's page: Pay, Cancel or Fail. */
export async function completeCheckout(page, buttonName) {
  await getButton(await openCheckout(page), buttonName).click();
}

/** Ends a charge at the fake gateway with `outcome` and has the server record it. */
export async function settleCharge(resident, payment, outcome) {
  await sendRequest('POST', `/dev/charges/${payment.providerRef}`, { outcome });
  await resident.send('POST', `/payments/${payment.id}/sync`);
}
