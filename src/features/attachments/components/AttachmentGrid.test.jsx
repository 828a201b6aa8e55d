import { screen } from '@testing-library/react-native';
import { buildDraft } from '../../../../testkit/draftFactories';
import {
  buildApplication,
  buildAttachment,
  buildStaffProfile,
} from '../../../../testkit/factories';
import { pressButton } from '../../../../testkit/interactions';
import { renderApp } from '../../../../testkit/renderApp';
import { renderWizardStep } from '../../../../testkit/renderWizard';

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

function renderReview(overrides) {
  return renderApp({
    profile: buildStaffProfile(),
    route: ['Review', { applicationId: 'application-1' }],
    routes: {
      'POST /applications/application-1/review': buildApplication({
        allowedActions: [],
        autoCheck: { nikFormat: true, duplicateOpen: false, ageOk: true },
        ...overrides,
      }),
    },
  });
}

test('marks a file that a resubmission replaced', async () => {
  await renderReview({
    state: 'Resubmitted',
    changes: [{ item: 'attachment:familyCard' }],
  });
  expect(
    await screen.findByRole('button', { name: 'View Family card, replaced' }),
  ).toHaveTextContent(/Replaced/);
});

test('says so when nothing is attached', async () => {
  await renderReview({ attachments: [] });
  expect(await screen.findByText('No documents attached.')).toBeOnTheScreen();
});
