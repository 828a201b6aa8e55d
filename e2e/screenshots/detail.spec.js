import { signInAsTestLogin } from '../support/api';
import { getButton, getVisibleText } from '../support/app';
import { performAction } from '../support/applications';
import { openNewDetail } from '../support/sampleApplications';
import {
  captureInEachVariant,
  captureInLightVariant,
} from '../support/screenshots';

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
    await context.captureScreen(`detail/${state}`);
  });
}

captureInEachVariant('detail and cancellation', async context => {
  const { page, captureScreen, t } = context;
  await openNewDetail(context, 'Submitted', { reason: 'lost' });
  await page.getByRole('list').waitFor();
  await captureScreen('detail/Submitted');

  const cancelRow = getButton(page, t('applications.cancel.action'));
  await cancelRow.scrollIntoViewIfNeeded();
  await captureScreen('detail/Submitted-end');

  await cancelRow.click();
  await captureScreen('detail/cancel-sheet');

  await getButton(page, t('applications.cancel.confirm')).click();
  await getVisibleText(
    page,
    t('applications.hero.Cancelled.message'),
  ).waitFor();
  // hover waits for the toast's animation to end.
  await page.getByText(t('applications.cancel.done')).last().hover();
  await captureScreen('detail/Cancelled');
});

captureInEachVariant('detail of a free application', async context => {
  const { page, captureScreen, t } = context;
  const { resident, application } = await openNewDetail(context, 'Paid', {
    code: 'KIA',
  });
  await page.getByRole('list').waitFor();
  await captureScreen('detail/Paid-free');

  await performAction(resident, application, 'fulfilment', {
    fulfilment: 'pickup',
  });
  await getVisibleText(page, t('applications.fulfilment.change')).waitFor();
  await captureScreen('detail/Paid-pickup');

  await getButton(page, t('applications.actions.receipt')).click();
  await captureScreen('detail/receipt-free');
});

captureInEachVariant('pickup and receipt', async context => {
  const { page, captureScreen, t } = context;
  await openNewDetail(context, 'ReadyForPickup');
  await page.getByRole('list').waitFor();
  await captureScreen('detail/ReadyForPickup');

  await getButton(page, t('applications.actions.pickup')).click();
  await captureScreen('detail/pickup');

  if (context.isSmall) {
    await getButton(
      page,
      t('applications.detail.progress'),
    ).scrollIntoViewIfNeeded();
    await captureScreen('detail/pickup-end');
  }

  await page
    .getByRole('button', { name: t('applications.receipt.title') })
    .click();
  await captureScreen('detail/receipt');

  if (context.isSmall) {
    await getVisibleText(
      page,
      t('applications.receipt.disclaimer'),
    ).scrollIntoViewIfNeeded();
    await captureScreen('detail/receipt-end');
  }
});

captureInLightVariant('pickup offline and collected', async context => {
  const { page, captureScreen, t } = context;
  const { application } = await openNewDetail(context, 'ReadyForPickup');
  await getButton(page, t('applications.actions.pickup')).click();
  await page.context().setOffline(true);
  await page.getByRole('status').waitFor();
  await captureScreen('detail/pickup-offline');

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
  await captureScreen('detail/pickup-collected');
});
