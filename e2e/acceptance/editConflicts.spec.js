import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { openSettings, pressRow } from '../support/admin';
import { createStaffMember } from '../support/api';
import { getButton, getVisibleText } from '../support/app';

test('two administrators’ edits to one document type are combined', async ({
  page,
}) => {
  const colleague = await createStaffMember({ role: 'admin' });
  const documentType = await colleague.send('POST', '/document-types', {
    code: 'OTHER',
    name: { id: `Surat ${randomUUID()}` },
    serviceDays: 3,
    active: false,
  });
  await openSettings(page);
  await pressRow(page, 'Document types');
  await getButton(page, 'New document type').waitFor();
  await pressRow(page, documentType.name.id);
  await page.getByLabel('Working days until ready').fill('5');
  await colleague.send('PUT', `/document-types/${documentType.id}`, {
    ...documentType,
    fee: 30_000,
    expectedRevision: documentType.revision,
  });

  await getButton(page, 'Save').click();
  await getButton(page, 'Combine our changes').click();
  await getButton(page, 'Save').click();

  await getVisibleText(page, 'Document type saved').waitFor();
  const { items } = await colleague.send('GET', '/document-types');
  expect(items.find(({ id }) => id === documentType.id)).toMatchObject({
    serviceDays: 5,
    fee: 30_000,
  });
});
