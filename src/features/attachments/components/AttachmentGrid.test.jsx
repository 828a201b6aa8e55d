import { screen } from '@testing-library/react-native';
import { buildDraft } from '../../../../testkit/draftFactories';
import { buildAttachment } from '../../../../testkit/factories';
import { pressButton } from '../../../../testkit/interactions';
import { renderReview } from '../../../../testkit/renderAsOfficer';
import { renderWizardStep } from '../../../../testkit/renderWizard';
import { buildStaffApplication } from '../../../../testkit/staffFactories';

test('opens the viewer at the pressed thumbnail', async () => {
  const attachments = [
    buildAttachment(),
    buildAttachment({ id: 'attachment-2', kind: 'policeReport' }),
  ];
  await renderWizardStep(
    'Summary',
    buildDraft({ reason: 'lost', attachments }),
  );

  await pressButton('View Police loss report');

  expect(await screen.findByText('2 of 2 · 412 KB')).toBeOnTheScreen();
});

test('marks a file that a resubmission replaced', async () => {
  await renderReview({
    application: buildStaffApplication('Resubmitted', {
      changes: [{ item: 'attachment:familyCard' }],
    }),
  });
  expect(
    await screen.findByRole('button', { name: 'View Family card, replaced' }),
  ).toHaveTextContent(/Replaced/);
});

test('shows the empty state when nothing is attached', async () => {
  await renderReview({
    application: buildStaffApplication('Submitted', { attachments: [] }),
  });
  expect(await screen.findByText('No documents attached.')).toBeOnTheScreen();
});
