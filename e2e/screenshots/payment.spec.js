import { buildPayment } from '../../testkit/factories';
import { signInAsTestLogin } from '../support/api';
import { getButton, getVisibleText } from '../support/app';
import { performAction } from '../support/applications';
import {
  APPLICATION_ROUTE,
  failRequests,
  holdRequests,
  rewriteResponses,
} from '../support/network';
import { settleCharge } from '../support/payments';
import { openNewDetail } from '../support/sampleApplications';
import {
  captureInEachVariant,
  captureInLightVariant,
} from '../support/screenshots';

const START_ROUTE = /^POST .*\/payments$/;

function getPayButton({ page, t }) {
  return getButton(page, t('payment.pay', { amount: 'Rp25.000' }));
}

async function captureResult({ page, captureScreen, t }, result) {
  await getVisibleText(page, t(`payment.results.${result}.title`)).waitFor();
  await captureScreen(`payment/result-${result}`);
}

captureInEachVariant('payment and its results', async context => {
  const { page, captureScreen, t } = context;
  const { resident, application } = await openNewDetail(
    context,
    'AwaitingPayment',
  );
  const startPayment = () => performAction(resident, application, 'payments');
  await getPayButton(context).waitFor();
  await captureScreen('detail/AwaitingPayment');

  await getPayButton(context).click();
  await captureScreen('payment/payment');

  await getButton(page, t('payment.notNow')).click();
  await startPayment();
  await captureResult(context, 'pending');

  for (const outcome of ['cancelled', 'failed', 'paid']) {
    await settleCharge(resident, await startPayment(), outcome);
    await captureResult(context, outcome);
  }
});

captureInEachVariant('reopened payment with a note', async context => {
  const { page, captureScreen, t, isSmall } = context;
  const note = isSmall
    ? 'Termasuk denda administrasi karena kehilangan baru dilaporkan setelah lebih dari 30 hari.'
    : 'Includes the charge for a late report.';
  const { resident, application } = await openNewDetail(
    context,
    'AwaitingPayment',
    { approval: { fee: 125_000, note } },
  );
  const payment = await performAction(resident, application, 'payments');
  await getButton(page, t('payment.resume', { amount: 'Rp125.000' })).click();
  await captureScreen('payment/payment-reopened');

  if (isSmall) {
    await getVisibleText(
      page,
      t('payment.nextSteps.printing'),
    ).scrollIntoViewIfNeeded();
    await captureScreen('payment/payment-reopened-end');
  }

  await settleCharge(resident, payment, 'paid');
  await getVisibleText(page, t('payment.notDueTitle')).waitFor();
  await captureScreen('payment/nothing-to-pay');
});

captureInLightVariant('expired payment', async context => {
  // Parallel tests share the server's clock, so the expiry is written into the response.
  await rewriteResponses(context.page, APPLICATION_ROUTE, application => ({
    ...application,
    payments: [buildPayment({ status: 'expired' })],
  }));
  await openNewDetail(context, 'AwaitingPayment');
  await captureResult(context, 'expired');
});

captureInEachVariant('refund', async context => {
  const { resident, application } = await openNewDetail(
    context,
    'AwaitingPayment',
  );
  const payment = await performAction(resident, application, 'payments');
  await performAction(resident, application, 'cancel');
  await settleCharge(resident, payment, 'paid');
  await captureResult(context, 'refund_due');

  const administrator = await signInAsTestLogin('administrator');
  await administrator.send('POST', `/payments/${payment.id}/refund`, {
    note: 'Returned to the same wallet.',
  });
  await captureResult(context, 'refunded');
});

captureInLightVariant('payment busy, failed and offline', async context => {
  const { page, captureScreen } = context;
  await failRequests(page, START_ROUTE, {
    status: 502,
    code: 'gateway_unavailable',
  });
  const releaseRequests = await holdRequests(page, START_ROUTE);
  await openNewDetail(context, 'AwaitingPayment');
  await getPayButton(context).click();
  await page.context().setOffline(true);
  await page.getByRole('status').waitFor();
  await captureScreen('payment/payment-offline');

  await page.context().setOffline(false);
  await getPayButton(context).click();
  await captureScreen('payment/payment-busy');

  releaseRequests();
  await page.getByRole('alert').waitFor();
  await captureScreen('payment/payment-error');
});
