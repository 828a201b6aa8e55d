import { screen, waitFor } from '@testing-library/react-native';
import {
  buildDraft,
  buildReturnedApplication,
} from '../../../../testkit/draftFactories';
import {
  buildApplication,
  buildDocumentType,
} from '../../../../testkit/factories';
import { DRAFT_ID, DRAFT_PATH } from '../../../../testkit/fakeDraftBackend';
import { buildPickedPhoto } from '../../../../testkit/fakeFileAdapters';
import { buildProblem, PENDING_RESPONSE } from '../../../../testkit/fakeServer';
import {
  fillInput,
  pressButton,
  pressControl,
} from '../../../../testkit/interactions';
import { renderApp, setOnline } from '../../../../testkit/renderApp';
import {
  changeOnAnotherDevice,
  renderWithDraftBackend,
  renderWizardStep,
  waitForAutosave,
} from '../../../../testkit/renderWizard';
import { buildWizardParams } from '../utils/wizardSteps';

async function restartApp({ adapters, backend }) {
  await waitForAutosave();
  screen.unmount();
  return renderApp({ adapters, routes: backend.routes });
}

test('shows the instructions of the type at the first step', async () => {
  const documentType = buildDocumentType({
    instructions: { id: 'Visit once.' },
  });
  await renderWizardStep('Reason', buildDraft({ documentType }));
  expect(screen.getByText('Visit once.')).toBeOnTheScreen();
});

test('counts the missing attachments on the disabled button', async () => {
  await renderWizardStep('Attachments', buildDraft({ reason: 'lost' }));
  expect(screen.getByText(/^1 of 2 added/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: '1 document to go' }),
  ).toBeDisabled();
});

test('continues when the type needs no attachment', async () => {
  const documentType = buildDocumentType({ requiredAttachments: [] });
  await renderWizardStep('Attachments', buildDraft({ documentType }));
  expect(screen.getByText('No papers needed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

test.each([
  ['a skeleton while it loads', PENDING_RESPONSE, 'Loading'],
  ['Retry after an error', buildProblem(500, 'internal_error'), 'Retry'],
])('shows %s', async (_name, result, expectedLabel) => {
  await renderWithDraftBackend({
    routes: { [`GET ${DRAFT_PATH}`]: result },
    route: ['Wizard', { applicationId: DRAFT_ID }],
  });
  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('shows the deleted state when another device deletes the draft', async () => {
  const app = await renderWizardStep('Form', buildDraft());
  await changeOnAnotherDevice(app, undefined);
  expect(await screen.findByText('This draft was deleted')).toBeOnTheScreen();
});

test('opens the application when another device submits the draft', async () => {
  const app = await renderWizardStep('Form', buildDraft());
  await changeOnAnotherDevice(app, buildApplication());
  await waitFor(() =>
    expect(app.navigation.getCurrentRoute().name).toBe('ApplicationDetail'),
  );
});

test('shows an edit offline when the process ended just after syncing it', async () => {
  const { adapters, runtime } = await renderWizardStep('Form', buildDraft());
  await fillInput('Place of birth', 'Bantul');
  await setOnline(false);
  await setOnline(true);
  await screen.findByText('Draft saved');

  runtime.userStorage.closeStorage('resident-1');
  screen.unmount();
  await setOnline(false);
  await renderWizardStep('Form', undefined, { adapters });

  expect(screen.getByLabelText('Place of birth')).toHaveDisplayValue('Bantul');
});

test('syncs a draft with three photos that was made offline before a restart', async () => {
  const kinds = ['familyCard', 'birthCertificate', 'applicantPhoto'];
  const app = await renderWithDraftBackend({
    documentType: buildDocumentType({
      requiredAttachments: kinds.map(kind => ({
        kind,
        label: { id: kind },
        reasons: [],
      })),
    }),
    route: ['Tabs', { screen: 'Apply' }],
  });
  await screen.findByText('3 working days');
  await setOnline(false);
  await pressButton(/^Identity card/);
  await pressControl('radio', /New document/);
  await pressButton('Continue');
  await fillInput('Place of birth', 'Bantul');
  await pressButton('Continue');
  for (const button of screen.getAllByRole('button', { name: /^Gallery/ })) {
    await app.user.press(button);
  }

  await restartApp(app);
  await setOnline(true);

  await waitFor(() =>
    expect(app.backend.application).toMatchObject({
      formData: { birthPlace: 'Bantul' },
      attachments: kinds.map(kind => ({ kind })),
    }),
  );
});

test.each([
  [
    'Add your documents',
    buildDraft({ attachments: [] }),
    ['Wizard', buildWizardParams(DRAFT_ID, 'Attachments')],
  ],
  [
    'One thing to fix',
    buildReturnedApplication(['attachment:familyCard']),
    ['Fix', { applicationId: DRAFT_ID }],
  ],
])(
  'reopens "%s" with the photo when the process ended in the picker',
  async (expectedTitle, application, route) => {
    const app = await renderWithDraftBackend({ application, route });
    const { filePicker } = app.adapters;
    filePicker.pickPhoto.mockReturnValue(PENDING_RESPONSE);
    filePicker.getPendingPhoto.mockResolvedValue(buildPickedPhoto());
    await pressButton(/^Gallery/);

    await restartApp(app);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(await screen.findByText(/^Uploaded/)).toBeOnTheScreen();
  },
);
