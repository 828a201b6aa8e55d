import { createResident } from '../support/api';
import { getButton, getVisibleText, openApp, openTab } from '../support/app';
import { createDraft, performAction } from '../support/applications';
import { createApplicationInState } from '../support/applicationStates';
import { getSlot, pickFile } from '../support/attachments';
import {
  failRequests,
  holdRequests,
  rewriteResponses,
} from '../support/network';
import { captureInLightVariant } from '../support/screenshots';
import {
  chooseType,
  openDrafts,
  openFix,
  resumeDraft,
} from '../support/wizard';

const TYPE_NAME = 'Identity card (KTP)';

captureInLightVariant(
  'types loading and failing',
  async ({ page, captureScreen, t }) => {
    await failRequests(page, 'GET /document-types');
    const releaseRequests = await holdRequests(page, 'GET /document-types');
    await openApp(page, await createResident());
    await openTab(page, t('common.tabs.Apply'));
    await captureScreen('apply/types-loading');

    releaseRequests();
    await getButton(page, t('common.retry')).waitFor();
    await captureScreen('apply/types-error');
  },
);

captureInLightVariant('wizard offline', async ({ page, captureScreen, t }) => {
  const continueButton = getButton(page, t('common.continue'));
  await openApp(page, await createResident());
  await chooseType(page, TYPE_NAME);
  await captureScreen('apply/reason-empty');

  await page.context().setOffline(true);
  await page.getByRole('radio').first().click();
  await continueButton.click();
  await page.getByLabel('Place of birth').fill('Sukamaju');
  await continueButton.click();
  await captureScreen('apply/form-offline-errors');

  await page.getByLabel('Marital status').selectOption('married');
  await page.getByLabel('Occupation').fill('Guru');
  await continueButton.click();
  await pickFile(page.getByRole('group').first());
  await pickFile(page.getByRole('group').last());
  await continueButton.click();
  await captureScreen('apply/summary-offline');

  await getButton(page, t('common.close')).click();
  await openDrafts(page);
  await captureScreen('apply/drafts-offline');

  await getButton(page, t('common.back')).click();
  await getButton(page, t('auth.signOut.action')).click();
  await captureScreen('apply/sign-out-warning');
});

captureInLightVariant(
  'hints and a failed submission',
  async ({ page, captureScreen, t }) => {
    const resident = await createResident({ birthDate: '2015-02-04' });
    const { id } = await createDraft(resident);
    await failRequests(page, `POST /applications/${id}/submit`);
    await openApp(page, resident);
    await resumeDraft(page, TYPE_NAME);
    await getButton(page, t('common.continue')).click();
    await captureScreen('apply/summary-hints');

    await getButton(page, t('apply.summary.submit')).click();
    await getVisibleText(page, t('apply.summary.consentMissing')).hover();
    await captureScreen('apply/summary-consent-missing');

    await page.getByRole('checkbox').click();
    await getButton(page, t('apply.summary.submit')).click();
    await getVisibleText(page, t('errors.codes.service_unavailable')).waitFor();
    await captureScreen('apply/summary-error');
  },
);

captureInLightVariant(
  'a draft that another device changes',
  async ({ page, captureScreen, t }) => {
    const resident = await createResident();
    const { id } = await createDraft(resident, {
      formData: { occupation: '' },
    });
    const releaseRequests = await holdRequests(page, `GET /applications/${id}`);
    await openApp(page, resident);
    await resumeDraft(page, TYPE_NAME);
    await captureScreen('apply/wizard-loading');

    releaseRequests();
    await createApplicationInState(resident, 'Submitted');
    await getButton(page, t('apply.openApplication.open')).waitFor();
    await captureScreen('apply/wizard-refused');

    await resident.send('DELETE', `/applications/${id}`);
    await getVisibleText(page, t('apply.wizard.deletedTitle')).waitFor();
    await captureScreen('apply/wizard-deleted');

    await getButton(page, t('apply.wizard.chooseDocument')).click();
    await openDrafts(page);
    await getVisibleText(page, t('apply.drafts.emptyTitle')).waitFor();
    await captureScreen('apply/drafts-empty');
  },
);

captureInLightVariant(
  'one returned item',
  async ({ page, captureScreen, t }) => {
    const resident = await createResident();
    const application = await createApplicationInState(resident, 'Returned');
    await openApp(page, resident);
    await openFix(page);
    await captureScreen('apply/fix-one-item');

    await page.context().setOffline(true);
    await pickFile(getSlot(page, 'Family card'));
    await getVisibleText(page, t('attachments.status.offline')).waitFor();
    await captureScreen('apply/fix-offline');

    await performAction(resident, application, 'cancel');
    await page.context().setOffline(false);
    await getVisibleText(page, t('apply.fix.nothingTitle')).waitFor();
    await captureScreen('apply/fix-nothing');
  },
);

captureInLightVariant(
  'a type without fields or attachments',
  async ({ page, captureScreen, t }) => {
    const resident = await createResident();
    const { id } = await createDraft(resident, { hasAttachments: false });
    await rewriteResponses(page, `GET /applications/${id}`, draft => ({
      ...draft,
      documentType: {
        ...draft.documentType,
        formFields: [],
        requiredAttachments: [],
        optionalAttachments: [],
      },
    }));
    // A draft that has not loaded resumes at the form.
    const releaseRequests = await holdRequests(page, `GET /applications/${id}`);
    await openApp(page, resident);
    await resumeDraft(page, TYPE_NAME);
    releaseRequests();
    await getVisibleText(page, t('apply.form.emptyTitle')).waitFor();
    await captureScreen('apply/form-empty');

    await getButton(page, t('common.continue')).click();
    await getVisibleText(page, t('apply.attachments.emptyMessage')).waitFor();
    await captureScreen('apply/attachments-empty');
  },
);
