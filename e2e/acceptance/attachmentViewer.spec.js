import { expect, test } from '@playwright/test';
import { createResident, createStaffMember } from '../support/api';
import { getButton, getVisibleText, openApp } from '../support/app';
import { createApplicationInState } from '../support/applicationStates';
import { openReview } from '../support/officer';

const VIEWPORT_WIDTH = 390;
const TOUCH_STEP_COUNT = 10;

test.use({ hasTouch: true });

async function openViewer(page) {
  const application = await createApplicationInState(
    await createResident(),
    'Submitted',
  );
  await openApp(page, await createStaffMember());
  await openReview(page, application);
  await getButton(page, 'View Family card').click();
  await getButton(page, 'Rotate').waitFor();
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
}

function getPhotoBox(page) {
  return page.getByAltText('Family card', { exact: true }).boundingBox();
}

/** Moves one finger horizontally for each `[startX, endX]` of `paths`. */
async function dragFingers(page, paths) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= TOUCH_STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([startX, endX], id) => ({
        id,
        x: startX + ((endX - startX) * step) / TOUCH_STEP_COUNT,
        y: 400,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('a swipe shows the next attachment', async ({ page }) => {
  await openViewer(page);
  await dragFingers(page, [[360, 30]]);
  await expect(getVisibleText(page, '2 of 2')).toBeVisible();
});

test('a pinch enlarges the photo', async ({ page }) => {
  await openViewer(page);
  await dragFingers(page, [
    [165, 45],
    [225, 345],
  ]);
  await expect
    .poll(async () => (await getPhotoBox(page)).width)
    .toBeGreaterThan(VIEWPORT_WIDTH * 2);
});

test('after a double tap, a drag moves the photo instead of the page', async ({
  page,
}) => {
  await openViewer(page);
  await page.mouse.dblclick(VIEWPORT_WIDTH / 2, 400);
  await expect
    .poll(async () => (await getPhotoBox(page)).width)
    .toBeCloseTo(VIEWPORT_WIDTH * 2.5, 0);
  const zoomedBox = await getPhotoBox(page);

  await dragFingers(page, [[360, 30]]);

  await expect
    .poll(async () => (await getPhotoBox(page)).x)
    .toBeLessThan(zoomedBox.x - 100);
  await expect(getVisibleText(page, '1 of 2')).toBeVisible();
});
