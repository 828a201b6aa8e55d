import { expect, test } from '@playwright/test';
import { createAddress, createResident } from '../support/api';
import { getButton, getVisibleText, openApp } from '../support/app';
import { getApplication, performAction } from '../support/applications';
import { createApplicationInState } from '../support/applicationStates';
import { openDetail } from '../support/detail';

test('delivery with no saved address blocks Continue until one is added', async ({
  page,
}) => {
  const resident = await createResident();
  const application = await createApplicationInState(resident, 'Paid');
  await openApp(page, resident);
  await openDetail(page, application);
  await getButton(page, 'Choose pickup or delivery').click();

  await page.getByRole('radio', { name: 'Deliver to me' }).click();
  await expect(
    getVisibleText(page, 'You have no saved address yet'),
  ).toBeVisible();
  await expect(getButton(page, 'Continue')).toBeDisabled();

  await getButton(page, 'Add an address').click();
  await page.getByLabel('Address name').fill('Kos');
  await page.getByLabel('Recipient').fill('Siti Rahma');
  await page.getByLabel('Street address').fill('Jl. Cisitu Lama 5');
  await page.getByLabel('Village or ward').fill('Dago');
  await page.getByLabel('District and city').fill('Coblong, Bandung');
  await page.getByLabel('Postal code').fill('40135');
  await getButton(page, 'Save address').click();
  await getButton(page, 'Continue').click();

  await expect(getVisibleText(page, 'Change pickup or delivery')).toBeVisible();
  expect(await getApplication(resident, application.id)).toMatchObject({
    fulfilment: 'delivery',
    deliveryAddress: { line: 'Jl. Cisitu Lama 5', postalCode: '40135' },
  });
});

test('a delivery can be changed to pickup before printing', async ({
  page,
}) => {
  const resident = await createResident();
  const application = await createApplicationInState(resident, 'Paid');
  const address = await createAddress(resident);
  await performAction(resident, application, 'fulfilment', {
    fulfilment: 'delivery',
    addressId: address.id,
  });
  await openApp(page, resident);
  await openDetail(page, application);

  await page.getByRole('button', { name: 'Change pickup or delivery' }).click();
  await page.getByRole('radio', { name: 'Pick up at the office' }).click();
  await getButton(page, 'Continue').click();

  await expect(getVisibleText(page, 'Change pickup or delivery')).toBeVisible();
  const { fulfilment } = await getApplication(resident, application.id);
  expect(fulfilment).toBe('pickup');
});
