import { expect } from '@playwright/test';
import { pressRow } from '../support/admin';
import { getButton, getVisibleText, openTab } from '../support/app';
import { getSlot, pickFile } from '../support/attachments';
import { choosePickup } from '../support/detail';
import { test } from '../support/emptyServer';
import { approveInReview } from '../support/officer';
import {
  fillIdentityStep,
  fillResidenceStep,
  signInByEmail,
} from '../support/profileSetup';
import { chooseType, submitSummary } from '../support/wizard';

const ADMINISTRATOR_EMAIL = 'kepala@example.com';
const OFFICER_EMAIL = 'wahyu@example.com';
const TYPE_NAME = 'Marriage certificate';

test('a new office goes from an empty database to its first collected document', async ({
  browser,
  emptyServer,
}) => {
  test.slow();

  async function openSignedInPage(email) {
    const page = await browser.newPage();
    await signInByEmail(page, email, emptyServer.port);
    return page;
  }

  await emptyServer.runLontar(
    'create-admin',
    ADMINISTRATOR_EMAIL,
    'Sri Handayani',
  );
  await emptyServer.runLontar(
    'import-regions',
    'server/dev/sampledata/regions.csv',
  );

  const administratorPage = await openSignedInPage(ADMINISTRATOR_EMAIL);
  await openTab(administratorPage, 'Settings');
  await saveOfficeDetails(administratorPage);
  await createOfficer(administratorPage);
  await createDocumentType(administratorPage);

  const residentPage = await openSignedInPage('siti@example.com');
  await saveProfile(residentPage);
  await submitApplication(residentPage);

  const officerPage = await openSignedInPage(OFFICER_EMAIL);
  await getButton(officerPage, 'Review next').click();
  await expect(getVisibleText(officerPage, 'Agus Salim')).toBeVisible();
  await approveInReview(officerPage);
  await choosePickup(residentPage);
  await markPrinted(officerPage);
  await confirmHandover(officerPage, await readPickupCode(residentPage));

  await residentPage.reload();
  await openTab(residentPage, 'Applications');
  await expect(
    residentPage.getByRole('button', { name: TYPE_NAME }),
  ).toContainText('Collected');
  await Promise.all(
    [administratorPage, residentPage, officerPage].map(page => page.close()),
  );
});

async function saveOfficeDetails(page) {
  await pressRow(page, 'Add the office’s details');
  await page.getByLabel('Regency in Indonesian').fill('Kabupaten Sukamaju');
  await page.getByLabel('Address').fill('Jl. Merdeka 17');
  await getButton(page, 'Save').click();
}

async function createOfficer(page) {
  await pressRow(page, 'Add your first officer');
  await page.getByLabel('Full name').fill('Wahyu Nugroho');
  await page.getByLabel('Email or mobile number').fill(OFFICER_EMAIL);
  await getButton(page, 'Create account').click();
}

async function createDocumentType(page) {
  await getButton(page, 'Document types').click();
  await getButton(page, 'New document type').click();
  await page.getByLabel('Name in Indonesian').fill('Akta Perkawinan');
  await page.getByLabel('Name in English').fill(TYPE_NAME);

  await openTab(page, 'Attachments');
  await getButton(page, 'Add an attachment').click();
  await page.getByLabel('Label in Indonesian').fill('Surat nikah');
  await getButton(page, 'Done').click();

  await openTab(page, 'Form');
  await addField(page, 'Text', 'Nama pasangan');
  await addField(page, 'Date', 'Tanggal perkawinan');
  await addField(page, 'Number', 'Jumlah saksi');
  await addField(page, 'Choice', 'Agama', 'Hindu');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('button', { name: TYPE_NAME })).toBeVisible();
}

async function addField(page, typeName, label, optionLabel) {
  await getButton(page, 'Add a field').click();
  await page.getByLabel('Label in Indonesian').fill(label);
  await page.getByRole('radio', { name: typeName }).click();
  if (optionLabel)
    await page.getByLabel('Option 1 in Indonesian').fill(optionLabel);
  await getButton(page, 'Done').click();
}

async function saveProfile(page) {
  await fillIdentityStep(page);
  await getButton(page, 'Continue').click();
  await fillResidenceStep(page);
  await getButton(page, 'Save profile').click();
}

async function submitApplication(page) {
  await chooseType(page, TYPE_NAME);
  await page.getByRole('radio', { name: 'New document' }).click();
  await getButton(page, 'Continue').click();
  await page.getByLabel('Nama pasangan').fill('Agus Salim');
  await page.getByLabel('Tanggal perkawinan').fill('2024-06-15');
  await page.getByLabel('Jumlah saksi').fill('2');
  await page.getByLabel('Agama').selectOption({ label: 'Hindu' });
  await getButton(page, 'Continue').click();
  await pickFile(getSlot(page, 'Surat nikah'));
  await getButton(page, 'Continue').click();
  await submitSummary(page);
  await getVisibleText(page, /DOK-\d{2}-00001/)
    .first()
    .waitFor();
}

async function markPrinted(page) {
  await openTab(page, /^Production/);
  await pressRow(page, /^Mark printed/);
  await getButton(page, 'Yes, it’s printed').click();
}

async function readPickupCode(page) {
  await pressRow(page, 'Show pickup code');
  return getVisibleText(page, /^[A-Z2-9]{4} [A-Z2-9]{4}$/).innerText();
}

async function confirmHandover(page, pickupCode) {
  await openTab(page, 'Handover');
  await getButton(page, 'Type the code').click();
  await page.getByRole('textbox').fill(pickupCode);
  await getButton(page, 'Check code').click();
  await getButton(page, 'Confirm handover').click();
  await expect(getVisibleText(page, 'Handover complete')).toBeVisible();
}
