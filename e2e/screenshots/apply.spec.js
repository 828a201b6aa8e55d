import { expect } from '@playwright/test';
import { createResident } from '../support/api';
import { getButton, getVisibleText, openApp, openTab } from '../support/app';
import { createDraft, getDocumentType } from '../support/applications';
import { createApplicationInState } from '../support/applicationStates';
import { getSlot, pickFile } from '../support/attachments';
import { LONG_NAME } from '../support/longName';
import { captureInEachVariant } from '../support/screenshots';
import {
  chooseType,
  openDrafts,
  openFix,
  resumeDraft,
} from '../support/wizard';

const LONG_NOTE =
  'Bagian bawah Kartu Keluarga terpotong sehingga tanda tangan tidak terlihat. Tempat lahir dan ejaan nama juga berbeda dari Kartu Keluarga.';

captureInEachVariant(
  'wizard',
  async ({ page, captureScreen, t, language, isSmall }) => {
    const resident = await createResident(isSmall && { fullName: LONG_NAME });
    const { name, formFields, requiredAttachments } = await getDocumentType(
      resident,
      'KIA',
    );
    const continueButton = getButton(page, t('common.continue'));
    await openApp(page, resident);
    await chooseType(page, name[language], language);
    await page.getByRole('radio').first().click();
    await captureScreen('apply/reason');

    await continueButton.click();
    const values = [
      isSmall ? LONG_NAME : 'Bima Pratama',
      '3404-LU-01062020-9001',
      '2020-05-18',
    ];
    for (const [index, value] of values.entries()) {
      await page.getByLabel(formFields[index].label[language]).fill(value);
    }
    await captureScreen('apply/form');

    await continueButton.click();
    for (const [index, { label }] of requiredAttachments
      .slice(0, 3)
      .entries()) {
      const slot = getSlot(page, label[language]);
      await pickFile(slot);
      await expect(slot).toContainText(t('attachments.status.uploaded'));
      if (index === 0) await captureScreen('apply/attachments');
    }

    await continueButton.click();
    await page.getByRole('checkbox').waitFor();
    await captureScreen('apply/summary');
    await page.getByRole('checkbox').click();
    await getButton(page, t('auth.notice.link')).scrollIntoViewIfNeeded();
    await captureScreen('apply/summary-consent');

    await getButton(page, t('apply.summary.submit')).click();
    await getVisibleText(page, t('applications.confirmation.title')).waitFor();
    await captureScreen('detail/confirmation');
  },
);

captureInEachVariant(
  'types and drafts',
  async ({ page, captureScreen, t, language, isSmall }) => {
    const resident = await createResident();
    const openApplication = await createApplicationInState(
      resident,
      'Submitted',
    );
    await createDraft(resident, {
      code: 'KK',
      reason: 'lost',
      hasAttachments: false,
    });
    const draft = await createDraft(resident, {
      code: 'KIA',
      formData: isSmall && { childName: LONG_NAME },
      hasAttachments: false,
    });
    const draftName = draft.documentType.name[language];
    await openApp(page, resident);
    await openTab(page, t('common.tabs.Apply'));
    await getVisibleText(page, t('apply.types.inProgress')).waitFor();
    await captureScreen('apply/types');

    await chooseType(
      page,
      openApplication.documentType.name[language],
      language,
    );
    await captureScreen('apply/open-application-sheet');
    await getButton(page, t('common.close')).click();

    await chooseType(page, draftName, language);
    await captureScreen('apply/resume-sheet');
    await getButton(page, t('common.close')).click();

    await openDrafts(page, language);
    await captureScreen('apply/drafts');
    await getButton(
      page,
      t('apply.drafts.deleteLabel', { name: draftName }),
    ).click();
    await captureScreen('apply/delete-draft-sheet');
  },
);

captureInEachVariant(
  'fix',
  async ({ page, captureScreen, t, language, isSmall }) => {
    const resident = await createResident(isSmall && { fullName: LONG_NAME });
    await createApplicationInState(resident, 'Returned', {
      returnedItems: [
        'attachment:familyCard',
        'field:birthPlace',
        'profile:fullName',
      ],
      note: isSmall
        ? LONG_NOTE
        : 'The family card is cut off. Your name and place of birth must match it.',
    });
    await openApp(page, resident);
    await openFix(page, language);
    await captureScreen('apply/fix');
    await page.getByLabel(t('domain.profileFields.fullName')).focus();
    await captureScreen('apply/fix-fields');
  },
);

captureInEachVariant(
  'amendment form',
  async ({ page, captureScreen, t, language }) => {
    const resident = await createResident();
    const { documentType } = await createDraft(resident, {
      reason: 'amendment',
      formData: { newValue: '' },
      hasAttachments: false,
    });
    await openApp(page, resident);
    await resumeDraft(page, documentType.name[language], language);
    await getVisibleText(page, t('apply.form.subtitles.KTP')).waitFor();
    await captureScreen('apply/form-amendment');
  },
);
