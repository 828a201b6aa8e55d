import { createResident, createStaffMember } from '../support/api';
import { getButton, getVisibleText, openApp } from '../support/app';
import { createApplicationInState } from '../support/applicationStates';
import { LONG_NAME } from '../support/longName';
import {
  APPLICATION_ROUTE,
  failRequests,
  holdRequests,
} from '../support/network';
import { openReview } from '../support/officer';
import {
  captureInEachVariant,
  captureInLightVariant,
} from '../support/screenshots';

captureInEachVariant(
  'delivery',
  async ({ page, captureScreen, t, isSmall }) => {
    const resident = await createResident(
      isSmall ? { fullName: LONG_NAME } : {},
    );
    const application = await createApplicationInState(resident, 'Printed');
    await openApp(page, await createStaffMember());
    await openReview(page, application);
    await getButton(page, t('review.next.delivery')).click();
    await page.getByRole('radio', { name: 'Pos Indonesia' }).click();
    await page
      .getByLabel(t('applications.fulfilment.trackingNumber'))
      .fill('P2701080012345');
    await captureScreen('production/dispatch');

    await getButton(page, t('production.dispatch.action')).click();
    const toast = page.getByText(t('production.dispatch.done'), {
      exact: true,
    });
    await toast.waitFor();
    await toast.waitFor({ state: 'hidden' });
    await captureScreen('production/dispatched');

    await getButton(page, t('common.edit')).click();
    await captureScreen('production/correction');
    await getButton(page, t('common.cancel')).click();

    await getButton(page, t('production.delivered.action')).click();
    await captureScreen('production/delivered-sheet');

    await getButton(page, t('production.delivered.confirm')).click();
    await getButton(page, t('common.done')).waitFor();
    await captureScreen('production/delivered');
  },
);

captureInLightVariant('delivery states', async ({ page, captureScreen, t }) => {
  const stopFailing = await failRequests(page, APPLICATION_ROUTE);
  const releaseRequests = await holdRequests(page, APPLICATION_ROUTE);
  await openApp(page, await createStaffMember());
  await page.getByRole('tab', { name: t('queue.segments.delivery') }).click();
  await getVisibleText(page, t('queue.chips.toDispatch')).first().click();
  await captureScreen('production/loading');

  releaseRequests();
  await getButton(page, t('common.retry')).waitFor();
  await captureScreen('production/error');

  await stopFailing();
  await getButton(page, t('common.retry')).click();
  await getButton(page, t('production.dispatch.action')).click();
  await page.getByRole('alert').first().waitFor();
  await captureScreen('production/field-errors');

  await page.getByRole('radio', { name: 'JNE' }).click();
  await page
    .getByLabel(t('applications.fulfilment.trackingNumber'))
    .fill('JN2701080042');
  await getButton(page, t('common.back')).click();
  await captureScreen('production/discard-sheet');

  await getButton(page, t('common.keepEditing')).click();
  await page.context().setOffline(true);
  await getVisibleText(page, t('common.needsConnection')).waitFor();
  await captureScreen('production/offline');
});
