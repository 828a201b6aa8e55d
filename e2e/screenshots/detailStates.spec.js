import { getButton, openApp } from '../support/app';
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
