import { signInAsTestLogin } from '../support/api';
import { getButton, getVisibleText } from '../support/app';
import { performAction } from '../support/applications';
import {
  captureInEachVariant,
  captureInLightVariant,
} from '../support/screenshots';
import { openNewDetail } from '../support/trackingData';

for (const state of [
  'Returned',
  'Resubmitted',
  'Printed',
  'Dispatched',
  'Delivered',
  'Collected',
  'Rejected',
]) {
  captureInEachVariant(`detail in ${state}`, async context => {
    await openNewDetail(context, state);
    await context.page.getByRole('list').waitFor();
    await context.capture(`detail/${state}`);
  });
}

captureInEachVariant('detail and cancellation', async context => {
  const { page, capture, t } = context;
  await openNewDetail(context, 'Submitted', { reason: 'lost' });
  await page.getByRole('list').waitFor();
  await capture('detail/Submitted');

  const cancelRow = getButton(page, t('applications.cancel.action'));
  await cancelRow.scrollIntoViewIfNeeded();
  await capture('detail/Submitted-end');

  await cancelRow.click();
  await capture('detail/cancel-sheet');

  await getButton(page, t('applications.cancel.confirm')).click();
  await getVisibleText(
    page,
    t('applications.hero.Cancelled.message'),
  ).waitFor();
  await capture('detail/Cancelled');
});

captureInEachVariant('detail of a free application', async context => {
  const { page, capture, t } = context;
  const { resident, application } = await openNewDetail(context, 'Paid', {
    code: 'KIA',
  });
  await page.getByRole('list').waitFor();
  await capture('detail/Paid-free');

  await performAction(resident, application, 'fulfilment', {
    fulfilment: 'pickup',
  });
  await getVisibleText(page, t('applications.fulfilment.change')).waitFor();
  await capture('detail/Paid-pickup');

  await getButton(page, t('applications.actions.receipt')).click();
  await capture('detail/receipt-free');
});

captureInEachVariant('pickup and receipt', async context => {
  const { page, capture, t } = context;
  await openNewDetail(context, 'ReadyForPickup');
  await page.getByRole('list').waitFor();
  await capture('detail/ReadyForPickup');

  await getButton(page, t('applications.actions.pickup')).click();
  await capture('detail/pickup');

  await page
    .getByRole('button', { name: t('applications.receipt.title') })
    .click();
  await capture('detail/receipt');
});

captureInLightVariant('pickup offline and collected', async context => {
  const { page, capture, t } = context;
  const { application } = await openNewDetail(context, 'ReadyForPickup');
  await getButton(page, t('applications.actions.pickup')).click();
  await page.context().setOffline(true);
  await page.getByRole('status').waitFor();
  await capture('detail/pickup-offline');

  await page.context().setOffline(false);
  await performAction(
    await signInAsTestLogin('officer'),
    application,
    'collect',
    {
      pickupCode: application.pickupCode,
    },
  );
  await getVisibleText(page, t('applications.pickup.collectedTitle')).waitFor();
  await capture('detail/pickup-collected');
});
