import { createResident } from '../support/api';
import { getButton, getVisibleText } from '../support/app';
import { performAction } from '../support/applications';
import { createApplicationInState } from '../support/applicationStates';
import { LONG_NAME } from '../support/longName';
import { openAsOfficer } from '../support/officer';
import {
  captureInEachVariant,
  captureInLightVariant,
} from '../support/screenshots';

const LONG_PROFILE = {
  fullName: LONG_NAME,
  addressLine: 'Perumahan Griya Taman Asri Blok C-12 No. 148, RT 012 RW 034',
};
const LONG_NOTE =
  'Foto Kartu Keluarga terpotong di bagian bawah sehingga tanda tangan dan tanggal terbitnya tidak terbaca. Nama Anda juga berbeda dengan yang tercatat dalam data kependudukan.';

for (const state of ['Returned', 'Rejected']) {
  captureInEachVariant(
    `review in ${state}`,
    async ({ page, captureScreen, isSmall }) => {
      const resident = await createResident(isSmall ? LONG_PROFILE : {});
      const application = await createApplicationInState(
        resident,
        state,
        isSmall ? { note: LONG_NOTE } : {},
      );
      await openAsOfficer(page, application);
      await captureScreen(`review/${state.toLowerCase()}`);
    },
  );
}

captureInEachVariant(
  'review of a possible duplicate',
  async ({ page, captureScreen, t, isSmall }) => {
    const { applicant } = await createApplicationInState(
      await createResident(),
      'Submitted',
    );
    const resident = await createResident({
      nik: applicant.nik,
      ...(isSmall && LONG_PROFILE),
    });
    const application = await createApplicationInState(resident, 'Submitted');
    await openAsOfficer(page, application);
    await captureScreen('review/duplicate');

    await getVisibleText(
      page,
      application.applicant.district,
    ).scrollIntoViewIfNeeded();
    await captureScreen('review/applicant');
  },
);

captureInEachVariant(
  'review of an application to print',
  async ({ page, captureScreen, t }) => {
    const resident = await createResident();
    const application = await createApplicationInState(resident, 'Paid');
    await performAction(resident, application, 'fulfilment', {
      fulfilment: 'pickup',
    });
    await openAsOfficer(page, application);
    await captureScreen('review/ready-to-print');

    await getButton(page, t('production.printed.action')).click();
    await getButton(page, t('production.printed.confirm')).click();
    await getButton(page, t('review.next.handover')).waitFor();
    await captureScreen('review/ready-for-pickup');
  },
);

captureInLightVariant(
  'review with an incomplete return',
  async ({ page, captureScreen, t }) => {
    const application = await createApplicationInState(
      await createResident(),
      'Submitted',
    );
    await openAsOfficer(page, application);
    await getButton(page, t('review.return.action')).click();
    await getButton(page, t('review.return.confirm')).click();
    await getVisibleText(page, t('review.return.itemsRequired')).waitFor();
    await captureScreen('review/return-sheet-errors');

    await page.getByLabel(t('review.return.reasons.cropped.label')).click();
    await getButton(page, t('common.close')).click();
    await getButton(page, t('common.back')).click();
    await captureScreen('review/discard-sheet');
  },
);
