import { test as baseTest } from '@playwright/test';
import { createStaffMember } from './api';
import { openApp } from './app';

async function provideOfficerPage({ browser }, runTest) {
  const context = await browser.newContext();
  const page = await context.newPage();
  await openApp(page, await createStaffMember());
  await runTest(page);
  // An open page would keep its lease and refetch the queue for every change that later tests make.
  await context.close();
}

/** `officerPage` is the app of a new officer, in a browser context separate from that of `page`. */
export const test = baseTest.extend({ officerPage: provideOfficerPage });
