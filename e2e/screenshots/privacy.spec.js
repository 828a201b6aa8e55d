import { expect } from '@playwright/test';
import {
  createResident,
  createStaffMember,
  signInAsTestLogin,
} from '../support/api';
import { getButton, getVisibleText } from '../support/app';
import { getApplication, performAction } from '../support/applications';
import { createApplicationInState } from '../support/applicationStates';
import { LONG_NAME } from '../support/longName';
import { failRequests, holdRequests } from '../support/network';
import { openProfileItem } from '../support/profileTab';
import {
  captureInEachVariant,
  captureInLightVariant,
} from '../support/screenshots';

captureInEachVariant(
  'privacy rights',
  async ({ page, captureScreen, t, isSmall }) => {
    const resident = await createResident();
    const application = await createApplicationInState(resident, 'Submitted');
    const officer = await createStaffMember(
      isSmall ? { fullName: LONG_NAME } : {},
    );
    await getApplication(await signInAsTestLogin('officer'), application.id);
    await getApplication(officer, application.id);
    for (const { id } of application.attachments) {
      await officer.send('GET', `/attachments/${id}/url`);
    }
    await openProfileItem(page, resident, t('privacy.accessLog.title'));
    await getVisibleText(page, application.reference).first().waitFor();
    await captureScreen('privacy/access-log');

    await getButton(page, t('common.back')).click();
    await getButton(page, t('privacy.download.title')).click();
    await captureScreen('privacy/download');

    await getButton(page, t('common.back')).click();
    await getButton(page, t('privacy.deletion.title')).click();
    await getVisibleText(page, t('privacy.deletion.blockedTitle')).waitFor();
    await captureScreen('privacy/delete-blocked');

    await performAction(resident, application, 'cancel');
    await expect(getButton(page, t('privacy.deletion.action'))).toBeEnabled();
    await captureScreen('privacy/delete');

    await getButton(page, t('privacy.deletion.action')).click();
    await captureScreen('privacy/delete-sheet');
  },
);

captureInLightVariant(
  'access log states',
  async ({ page, captureScreen, t }) => {
    const stopFailing = await failRequests(page, 'GET /me/access-log');
    const releaseRequests = await holdRequests(page, 'GET /me/access-log');
    await openProfileItem(
      page,
      await createResident(),
      t('privacy.accessLog.title'),
    );
    await captureScreen('privacy/access-log-loading');

    releaseRequests();
    await getButton(page, 'Retry').waitFor();
    await captureScreen('privacy/access-log-error');

    await page.context().setOffline(true);
    await getButton(page, 'Retry').click();
    await getVisibleText(page, t('common.offlineTitle')).waitFor();
    await captureScreen('privacy/access-log-offline');

    await stopFailing();
    await page.context().setOffline(false);
    await getVisibleText(page, t('privacy.accessLog.emptyTitle')).waitFor();
    await captureScreen('privacy/access-log-empty');
  },
);

captureInLightVariant(
  'deletion and download states',
  async ({ page, captureScreen, t }) => {
    await failRequests(page, 'GET /me/deletion-blockers');
    const releaseRequests = await holdRequests(
      page,
      'GET /me/deletion-blockers',
    );
    await openProfileItem(
      page,
      await createResident(),
      t('privacy.deletion.title'),
    );
    await captureScreen('privacy/delete-loading');

    releaseRequests();
    await getButton(page, 'Retry').waitFor();
    await captureScreen('privacy/delete-error');

    await getButton(page, t('privacy.deletion.downloadFirst')).click();
    await page.context().setOffline(true);
    await getVisibleText(page, t('common.needsConnection')).waitFor();
    await captureScreen('privacy/download-offline');

    await getButton(page, 'Back').click();
    await captureScreen('privacy/delete-offline');
  },
);

captureInLightVariant(
  'unconfirmed deletion',
  async ({ page, captureScreen, t }) => {
    await openProfileItem(
      page,
      await createResident(),
      t('privacy.deletion.title'),
    );
    await failRequests(page, /^(DELETE \/me|POST \/auth\/refresh)$/, {
      status: 401,
      code: 'unauthorized',
    });
    await getButton(page, t('privacy.deletion.action')).click();
    await getButton(page, t('privacy.deletion.confirm')).click();
    await getVisibleText(
      page,
      t('auth.signOutReasons.deletionUnconfirmed'),
    ).waitFor();
    await captureScreen('privacy/delete-unconfirmed');
  },
);

captureInLightVariant(
  'download pending and failing',
  async ({ page, captureScreen, t }) => {
    await failRequests(page, 'GET /me/export');
    const releaseRequests = await holdRequests(page, 'GET /me/export');
    await openProfileItem(
      page,
      await createResident(),
      t('privacy.download.title'),
    );
    await getButton(page, t('privacy.download.action')).click();
    await getVisibleText(page, t('privacy.download.pending')).waitFor();
    await captureScreen('privacy/download-pending');

    releaseRequests();
    // hover waits for the toast's animation to end.
    await getVisibleText(page, t('errors.codes.service_unavailable')).hover();
    await captureScreen('privacy/download-error');
  },
);
