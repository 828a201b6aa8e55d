import { expect } from '@playwright/test';
import { openSettings, pressRow } from '../support/admin';
import { getButton, getVisibleText, openTab } from '../support/app';
import {
  captureInEachVariant,
  captureInLightVariant,
} from '../support/screenshots';

async function openDocumentTypes(page, t) {
  await openSettings(page);
  await pressRow(page, t('admin.types.title'));
  await getButton(page, t('admin.types.new')).waitFor();
}

captureInEachVariant('document type editor', async ({ page, capture, t }) => {
  await openDocumentTypes(page, t);
  await capture('admin/types');

  await pressRow(page, 'KTP');
  await capture('admin/type-details');

  await getButton(
    page,
    t('admin.availability.active.action'),
  ).scrollIntoViewIfNeeded();
  await capture('admin/type-availability');

  await openTab(page, t('admin.editor.sections.attachments'));
  await expect(
    getVisibleText(page, t('admin.editor.intros.attachments')),
  ).toBeInViewport({ ratio: 1 });
  await capture('admin/type-attachments');

  await pressRow(page, t('domain.reasons.lost'));
  await capture('admin/type-attachment');

  await getButton(page, t('common.back')).click();
  await openTab(page, t('admin.editor.sections.form'));
  await capture('admin/type-form');

  await pressRow(page, t('admin.field.protected'));
  await capture('admin/type-field-protected');

  await getButton(page, t('common.back')).click();
  await getButton(page, t('admin.field.add')).click();
  await page
    .getByRole('radio', { name: t('admin.field.types.select') })
    .click();
  await capture('admin/type-field-new');
});

captureInEachVariant('reordering and preview', async ({ page, capture, t }) => {
  await openDocumentTypes(page, t);
  await pressRow(page, 'KTP');
  await openTab(page, t('admin.editor.sections.form'));
  await getButton(page, t('admin.editor.reorder')).click();
  await pressRow(page, /down$|^Turunkan/);
  await capture('admin/type-reorder');

  await getButton(page, t('admin.preview.title')).click();
  await capture('admin/type-preview');
});

captureInLightVariant('document type sheets', async ({ page, capture, t }) => {
  await openDocumentTypes(page, t);
  await pressRow(page, 'KTP');
  await getButton(page, t('admin.availability.active.action')).click();
  await capture('admin/type-deactivate-sheet');

  await getButton(page, t('common.close')).click();
  await openTab(page, t('admin.editor.sections.form'));
  await pressRow(page, 'Place of birth');
  await getButton(page, t('admin.field.remove')).click();
  await capture('admin/type-field-removal-sheet');
});

captureInLightVariant('document type errors', async ({ page, capture, t }) => {
  await openDocumentTypes(page, t);
  await pressRow(page, 'KTP');
  await openTab(page, t('admin.editor.sections.form'));
  await pressRow(page, 'Place of birth');
  await page.getByLabel('Label in Indonesian').fill('Pekerjaan');
  await getButton(page, t('common.done')).click();
  await getButton(page, t('common.save')).click();
  await getVisibleText(page, 'is used twice').waitFor();
  await capture('admin/type-row-error');
});

captureInLightVariant('new document type', async ({ page, capture, t }) => {
  await openDocumentTypes(page, t);
  await getButton(page, t('admin.types.new')).click();
  await capture('admin/type-new');

  await openTab(page, t('admin.editor.sections.form'));
  await page.context().setOffline(true);
  await getVisibleText(page, t('common.needsConnection')).waitFor();
  await capture('admin/type-new-offline');
});
