import { getButton, getVisibleText, openApp } from '../support/app';
import { performAction } from '../support/applications';
import {
  APPLICATION_ROUTE,
  failRequests,
  holdRequests,
  rewriteResponses,
} from '../support/network';
import {
  createResidentWithApplications,
  openNewDetail,
} from '../support/sampleApplications';
import { captureInLightVariant } from '../support/screenshots';

for (const { name, state, homeButtonName } of [
  { name: 'detail/detail', state: 'Submitted', homeButtonName: /KTP-/ },
  {
    name: 'detail/pickup',
    state: 'ReadyForPickup',
    homeButtonName: /^Show code/,
  },
  { name: 'payment/invoice', state: 'AwaitingPayment', homeButtonName: /^Pay/ },
  { name: 'fulfilment/choice', state: 'Paid', homeButtonName: /^Choose/ },
]) {
  captureInLightVariant(
    `${name} loading and failed`,
    async ({ page, captureScreen, t }) => {
      const { resident } = await createResidentWithApplications([[state]]);
      await failRequests(page, APPLICATION_ROUTE);
      const releaseRequests = await holdRequests(page, APPLICATION_ROUTE);
      await openApp(page, resident);
      await getButton(page, homeButtonName).click();
      await page.getByRole('progressbar').waitFor();
      await captureScreen(`${name}-loading`);

      releaseRequests();
      await getButton(page, t('common.retry')).waitFor();
      await captureScreen(`${name}-error`);
    },
  );
}

captureInLightVariant('detail and receipt offline', async context => {
  const { page, captureScreen, t } = context;
  await openNewDetail(context, 'AwaitingPayment');
  await page.getByRole('list').waitFor();
  await page.context().setOffline(true);
  await page.getByRole('status').waitFor();
  await captureScreen('detail/detail-offline');

  await getButton(page, t('applications.receipt.title')).click();
  await captureScreen('detail/receipt-offline');
});

captureInLightVariant('failed receipt download', async context => {
  const { page, captureScreen, t } = context;
  await failRequests(page, /\/receipt$/);
  await openNewDetail(context, 'Submitted');
  await getButton(page, t('applications.actions.receipt')).click();
  await getButton(page, t('applications.receipt.save')).click();
  // hover waits for the toast's animation to end.
  await getVisibleText(page, t('errors.codes.service_unavailable')).hover();
  await captureScreen('detail/receipt-download-error');
});

captureInLightVariant(
  'failed cancellation with a pending payment',
  async context => {
    const { page, captureScreen, t } = context;
    await failRequests(page, /\/cancel$/);
    const { resident, application } = await openNewDetail(
      context,
      'AwaitingPayment',
    );
    await performAction(resident, application, 'payments');
    await getButton(page, t('payment.checkStatus')).waitFor();
    await getButton(page, t('applications.cancel.action')).click();
    await captureScreen('detail/cancel-sheet-pending-payment');

    await getButton(page, t('applications.cancel.confirm')).click();
    await page.getByRole('alert').waitFor();
    await captureScreen('detail/cancel-sheet-error');
  },
);

captureInLightVariant('rendering error', async context => {
  const { page, captureScreen, t } = context;
  await rewriteResponses(page, APPLICATION_ROUTE, application => ({
    ...application,
    events: null,
  }));
  await openNewDetail(context, 'Submitted');
  await getButton(page, t('common.reopenApp')).waitFor();
  await captureScreen('detail/rendering-error');
});
