import { getButton, openApp } from '../support/app';
import {
  failRequests,
  holdRequests,
  rewriteResponses,
} from '../support/network';
import { captureInLightVariant } from '../support/screenshots';
import {
  createResidentWithApplications,
  openNewDetail,
} from '../support/trackingData';

const DETAIL_ROUTE = /^GET \/applications\/[\w-]+$/;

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
    async ({ page, capture, t }) => {
      const { resident } = await createResidentWithApplications([[state]]);
      await failRequests(page, DETAIL_ROUTE);
      const releaseRequests = await holdRequests(page, DETAIL_ROUTE);
      await openApp(page, resident);
      await getButton(page, homeButtonName).click();
      await page.getByRole('progressbar').waitFor();
      await capture(`${name}-loading`);

      releaseRequests();
      await getButton(page, t('common.retry')).waitFor();
      await capture(`${name}-error`);
    },
  );
}

captureInLightVariant('detail and receipt offline', async context => {
  const { page, capture, t } = context;
  await openNewDetail(context, 'AwaitingPayment');
  await page.getByRole('list').waitFor();
  await page.context().setOffline(true);
  await page.getByRole('status').waitFor();
  await capture('detail/detail-offline');

  await getButton(page, t('applications.receipt.title')).click();
  await capture('detail/receipt-offline');
});

captureInLightVariant('rendering error', async context => {
  const { page, capture, t } = context;
  await rewriteResponses(page, DETAIL_ROUTE, application => ({
    ...application,
    events: null,
  }));
  await openNewDetail(context, 'Submitted');
  await getButton(page, t('common.reopenApp')).waitFor();
  await capture('detail/rendering-error');
});
