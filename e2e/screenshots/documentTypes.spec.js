import { expect } from '@playwright/test';
import { openSettings, pressRow } from '../support/admin';
import { getButton, getVisibleText, openTab } from '../support/app';
import { rewriteResponses } from '../support/network';
import {
  captureInEachVariant,
  captureInLightVariant,
} from '../support/screenshots';

async function openDocumentTypes(page, t) {
  await openSettings(page);
  await pressRow(page, t('admin.types.title'));
  await getButton(page, t('admin.types.new')).waitFor();
}

captureInEachVariant(
  'document type editor',
  async ({ page, captureScreen, t }) => {
    await openDocumentTypes(page, t);
    await captureScreen('admin/types');

    await pressRow(page, 'KTP');
    await captureScreen('admin/type-details');

    await getButton(
      page,
      t('admin.availability.active.action'),
    ).scrollIntoViewIfNeeded();
    await captureScreen('admin/type-availability');

    await openTab(page, t('admin.editor.sections.attachments'));
    await expect(
      getVisibleText(page, t('admin.editor.intros.attachments')),
    ).toBeInViewport({ ratio: 1 });
    await captureScreen('admin/type-attachments');

    await pressRow(page, t('domain.reasons.lost'));
    await captureScreen('admin/type-attachment');

    await getButton(page, t('common.back')).click();
    await openTab(page, t('admin.editor.sections.form'));
    await captureScreen('admin/type-form');

    await pressRow(page, t('admin.field.protected'));
    await captureScreen('admin/type-field-protected');

    await getButton(page, t('common.back')).click();
    await getButton(page, t('admin.field.add')).click();
    await page
      .getByRole('radio', { name: t('admin.field.types.select') })
      .click();
    await captureScreen('admin/type-field-new');

    await getButton(page, t('admin.options.add')).click();
    await getButton(page, t('admin.options.add')).scrollIntoViewIfNeeded();
    await captureScreen('admin/type-field-options');
  },
);

captureInEachVariant(
  'reordering and preview',
  async ({ page, captureScreen, t }) => {
    await openDocumentTypes(page, t);
    await pressRow(page, 'KTP');
    await openTab(page, t('admin.editor.sections.form'));
    await getButton(page, t('admin.editor.reorder')).click();
    await pressRow(page, /down$|^Turunkan/);
    await captureScreen('admin/type-reorder');

    await getButton(page, t('admin.preview.title')).click();
    await captureScreen('admin/type-preview');
  },
);

captureInLightVariant(
  'document type sheets',
  async ({ page, captureScreen, t }) => {
    await openDocumentTypes(page, t);
    await pressRow(page, 'KTP');
    await getButton(page, t('admin.availability.active.action')).click();
    await captureScreen('admin/type-deactivate-sheet');

    await getButton(page, t('common.close')).click();
    await openTab(page, t('admin.editor.sections.form'));
    await pressRow(page, 'Place of birth');
    await getButton(page, t('admin.field.remove')).click();
    await captureScreen('admin/type-field-removal-sheet');

    await getButton(page, t('admin.remove')).click();
    await openTab(page, t('admin.editor.sections.attachments'));
    await pressRow(page, 'Police loss report');
    await getButton(page, t('admin.attachment.remove')).click();
    await captureScreen('admin/type-attachment-removal-sheet');

    await getButton(page, t('admin.remove')).click();
    await getButton(page, t('common.save')).waitFor();
    await getButton(page, t('common.back')).click();
    await captureScreen('admin/type-discard-sheet');
  },
);

captureInEachVariant(
  'deactivated document type',
  async ({ page, captureScreen, t }) => {
    await rewriteResponses(page, 'GET /document-types', ({ items }) => ({
      items: items
        .slice(0, 3)
        .map(item => ({ ...item, active: item.code !== 'KIA' })),
    }));
    await openDocumentTypes(page, t);
    await captureScreen('admin/types-deactivated');

    await pressRow(page, 'KIA');
    await getButton(page, t('admin.availability.inactive.action')).click();
    await captureScreen('admin/type-reactivate-sheet');
  },
);

captureInLightVariant(
  'document type errors',
  async ({ page, captureScreen, t }) => {
    await openDocumentTypes(page, t);
    await pressRow(page, 'KTP');
    await openTab(page, t('admin.editor.sections.form'));
    await pressRow(page, 'Place of birth');
    await page.getByLabel('Label in Indonesian').fill('Pekerjaan');
    await getButton(page, t('common.done')).click();
    await getButton(page, t('common.save')).click();
    await getVisibleText(page, 'is used twice').waitFor();
    await captureScreen('admin/type-row-error');
  },
);

captureInEachVariant(
  'new document type',
  async ({ page, captureScreen, t }) => {
    await openDocumentTypes(page, t);
    await getButton(page, t('admin.types.new')).click();
    await captureScreen('admin/type-new');

    await getButton(page, t('admin.preview.title')).click();
    await captureScreen('admin/type-preview-empty');

    await getButton(page, t('common.back')).click();
    await openTab(page, t('admin.editor.sections.attachments'));
    await captureScreen('admin/type-new-attachments');

    await openTab(page, t('admin.editor.sections.form'));
    await page.context().setOffline(true);
    await getVisibleText(page, t('common.needsConnection')).waitFor();
    await captureScreen('admin/type-new-offline');
  },
);
