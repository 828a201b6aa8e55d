import { expect } from '@playwright/test';
import { openSettings, pressRow } from '../support/admin';
import { getButton, getVisibleText } from '../support/app';
import { failRequests, rewriteResponses } from '../support/network';
import {
  captureInEachVariant,
  captureInLightVariant,
} from '../support/screenshots';

// Other tests share the catalogue and the office, so the colleague's edits exist only in responses.
const conflictProblem = { status: 409, code: 'revision_conflict' };

captureInEachVariant(
  'document type conflict',
  async ({ page, captureScreen, t }) => {
    await openSettings(page);
    await pressRow(page, t('admin.types.title'));
    await getButton(page, t('admin.types.new')).waitFor();
    await pressRow(page, 'KTP');
    await page.getByLabel(t('admin.details.serviceDays')).fill('2');
    await failRequests(page, /^PUT \/document-types/, conflictProblem);
    await rewriteResponses(page, 'GET /document-types', ({ items }) => ({
      items: items.map(item => ({ ...item, serviceDays: 5, fee: 30_000 })),
    }));

    await getButton(page, t('common.save')).click();
    await getButton(page, t('admin.conflict.merge')).waitFor();
    await captureScreen('admin/type-conflict-sheet');

    await getButton(page, t('admin.conflict.merge')).click();
    await expect(
      getVisibleText(page, t('admin.conflict.merged')),
    ).toBeInViewport({ ratio: 1 });
    await captureScreen('admin/type-merged');
  },
);

captureInLightVariant(
  'office conflicts',
  async ({ page, captureScreen, t }) => {
    await openSettings(page);
    await pressRow(page, t('admin.office.title'));
    await failRequests(page, 'PUT /office', conflictProblem);
    await pressRow(page, 'Monday');
    await getButton(page, t('common.save')).click();
    await page.getByRole('alert').waitFor();
    await captureScreen('admin/office-hours-conflict');

    await getButton(page, t('common.close')).click();
    await getButton(page, t('admin.office.editDetails')).click();
    await page
      .getByRole('textbox', { name: 'Address' })
      .fill('Jl. Pemuda No. 3, Sukamaju 55511');
    await rewriteResponses(page, 'GET /office', office => ({
      ...office,
      address:
        'Gedung B, Kompleks Perkantoran Pemda, Jl. Merdeka No. 17, Sukamaju 55511',
      phone: undefined,
    }));
    await getButton(page, t('common.save')).click();
    await getButton(page, t('admin.conflict.merge')).waitFor();
    await captureScreen('admin/office-conflict-sheet');
  },
);
