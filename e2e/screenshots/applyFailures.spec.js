import { createResident } from '../support/api';
import { getButton, getVisibleText, openApp, openTab } from '../support/app';
import { createDraft } from '../support/applications';
import { createApplicationInState } from '../support/applicationStates';
import {
  failRequests,
  holdRequests,
  rewriteResponses,
} from '../support/network';
import { captureInLightVariant } from '../support/screenshots';
import { openDrafts, resumeDraft } from '../support/wizard';

const TYPE_NAME = 'Identity card (KTP)';

captureInLightVariant('no types', async ({ page, captureScreen, t }) => {
  await rewriteResponses(page, 'GET /document-types', () => ({ items: [] }));
  await openApp(page, await createResident());
  await openTab(page, t('common.tabs.Apply'));
  await getVisibleText(page, t('apply.types.emptyTitle')).waitFor();
  await captureScreen('apply/types-empty');
});

captureInLightVariant('types offline', async ({ page, captureScreen, t }) => {
  await openApp(page, await createResident());
  await openTab(page, t('common.tabs.Apply'));
  await getVisibleText(page, TYPE_NAME).waitFor();
  await page.context().setOffline(true);
  await captureScreen('apply/types-offline');
});

captureInLightVariant(
  'drafts loading and failing',
  async ({ page, captureScreen, t }) => {
    await failRequests(page, 'GET /applications');
    const releaseRequests = await holdRequests(page, 'GET /applications');
    await openApp(page, await createResident());
    await openDrafts(page);
    await captureScreen('apply/drafts-loading');

    releaseRequests();
    await getButton(page, t('common.retry')).waitFor();
    await captureScreen('apply/drafts-error');
  },
);

captureInLightVariant('wizard failing', async ({ page, captureScreen, t }) => {
  const resident = await createResident();
  const { id } = await createDraft(resident, { hasAttachments: false });
  await failRequests(page, `GET /applications/${id}`);
  await openApp(page, resident);
  await resumeDraft(page, TYPE_NAME);
  await getButton(page, t('common.retry')).waitFor();
  await captureScreen('apply/wizard-error');

  await page.context().setOffline(true);
  await getButton(page, t('common.retry')).click();
  await getVisibleText(page, t('common.offlineTitle')).waitFor();
  await captureScreen('apply/wizard-offline');
});

captureInLightVariant(
  'fix loading and failing',
  async ({ page, captureScreen, t }) => {
    const resident = await createResident();
    const { id } = await createApplicationInState(resident, 'Returned');
    await failRequests(page, `GET /applications/${id}`);
    const releaseRequests = await holdRequests(page, `GET /applications/${id}`);
    await openApp(page, resident);
    await page.getByRole('button', { name: /^Fix/ }).click();
    await captureScreen('apply/fix-loading');

    releaseRequests();
    await getButton(page, t('common.retry')).waitFor();
    await captureScreen('apply/fix-error');
  },
);

captureInLightVariant('full storage', async ({ page, captureScreen, t }) => {
  const resident = await createResident();
  await createDraft(resident, {
    formData: { occupation: '' },
    hasAttachments: false,
  });
  await openApp(page, resident);
  await resumeDraft(page, TYPE_NAME);
  await page.getByLabel('Occupation').waitFor();
  await page.context().setOffline(true);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('storage quota is exceeded');
    };
  });
  await page.getByLabel('Occupation').fill('Guru');
  await getVisibleText(page, t('apply.wizard.notSaved')).waitFor();
  await captureScreen('apply/form-not-saved');
});
