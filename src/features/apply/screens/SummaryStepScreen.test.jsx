import { screen, waitFor } from '@testing-library/react-native';
import {
  buildChildDocumentType,
  buildDraft,
  buildField,
} from '../../../../testkit/draftFactories';
import { buildDocumentType, buildProfile } from '../../../../testkit/factories';
import { DRAFT_ID, DRAFT_PATH } from '../../../../testkit/fakeDraftBackend';
import {
  buildProblem,
  NETWORK_FAILURE,
  PENDING_RESPONSE,
} from '../../../../testkit/fakeServer';
import { pressButton } from '../../../../testkit/interactions';
import { setOnline } from '../../../../testkit/renderApp';
import { renderWizardStep } from '../../../../testkit/renderWizard';

const SUBMIT_ROUTE = `POST ${DRAFT_PATH}/submit`;

const getSubmitButton = () =>
  screen.getByRole('button', { name: 'Submit application' });

function renderSummary(draftOverrides, options) {
  return renderWizardStep('Summary', buildDraft(draftOverrides), options);
}

async function consentAndSubmit({ user }) {
  await user.press(screen.getByRole('checkbox'));
  await user.press(getSubmitButton());
}

async function editAndSubmit(routes) {
  const app = await renderWizardStep('Form', buildDraft(), { routes });
  await app.user.paste(screen.getByLabelText('Place of birth'), 'Bantul');
  await pressButton('Continue');
  await pressButton('Continue');
  await consentAndSubmit(app);
  return app;
}

test('summarises the fee, the form, the files and the applicant', async () => {
  await renderSummary();
  for (const text of ['Rp25.000', 'Sleman', '1 document', 'Siti Rahma']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('leads to the application after it is submitted', async () => {
  const app = await renderSummary();
  await consentAndSubmit(app);
  await waitFor(() =>
    expect(app.navigation.getRootState().routes).toMatchObject([
      { name: 'Tabs' },
      {
        name: 'ApplicationDetail',
        params: { applicationId: DRAFT_ID, isJustSubmitted: true },
      },
    ]),
  );
});

test('does not submit without consent', async () => {
  const { server, user } = await renderSummary();
  await user.press(getSubmitButton());
  expect(await screen.findByText('Tick the box to submit.')).toBeOnTheScreen();
  expect(server.getRequests(SUBMIT_ROUTE)).toEqual([]);
});

test('asks for the consent of a guardian for a child', async () => {
  await renderSummary({ documentType: buildChildDocumentType() });
  expect(
    screen.getByRole('checkbox', { name: /parent or guardian/ }),
  ).toBeOnTheScreen();
});

test('sends a pending edit before it submits', async () => {
  const { backend } = await editAndSubmit();
  expect(backend.application).toMatchObject({
    state: 'Submitted',
    formData: { birthPlace: 'Bantul' },
  });
});

test('does not submit when a pending edit cannot be sent', async () => {
  const { server } = await editAndSubmit({
    [`PATCH ${DRAFT_PATH}`]: NETWORK_FAILURE,
  });
  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(server.getRequests(SUBMIT_ROUTE)).toEqual([]);
});

test('shows a hint that does not block for a NIK mismatch', async () => {
  await renderSummary(
    {},
    { profile: buildProfile({ birthDate: '1990-03-13' }) },
  );
  expect(screen.getByText(/doesn’t match your NIK/)).toBeOnTheScreen();
  expect(getSubmitButton()).toBeEnabled();
});

describe('the 17th birthday of a child', () => {
  function renderChildSummaryAt(instant) {
    jest.setSystemTime(new Date(instant));
    return renderSummary({
      documentType: buildChildDocumentType(),
      formData: { childName: 'Bima', childBirthDate: '2010-01-08' },
    });
  }

  test('shows a hint once it has begun at the office, before it does in UTC', async () => {
    await renderChildSummaryAt('2027-01-08T00:30+07:00');
    expect(screen.getByText(/for children under 17/)).toBeOnTheScreen();
  });

  test('shows no hint while it has begun only in the time zone of the phone', async () => {
    await renderChildSummaryAt('2027-01-07T23:30+07:00');
    expect(screen.queryByText(/for children under 17/)).toBeNull();
  });
});

test('disables Submit offline and says why', async () => {
  await renderSummary();
  await setOnline(false);
  expect(getSubmitButton()).toBeDisabled();
  expect(screen.getByText(/Connect to the internet/)).toBeOnTheScreen();
});

test('disables Submit while an upload is in flight', async () => {
  const { adapters } = await renderWizardStep(
    'Attachments',
    buildDraft({ attachments: [] }),
  );
  adapters.fileStore.uploadFile.mockReturnValue(PENDING_RESPONSE);
  await pressButton(/^Gallery/);
  await pressButton('Continue');
  expect(getSubmitButton()).toBeDisabled();
  expect(screen.getByText('Not uploaded yet: Family card')).toBeOnTheScreen();
});

test('disables Submit after a failed upload', async () => {
  const { adapters } = await renderWizardStep(
    'Attachments',
    buildDraft({ attachments: [] }),
  );
  adapters.fileStore.uploadFile.mockRejectedValue(new Error('timeout'));
  await pressButton(/^Gallery/);
  await pressButton('Continue');
  expect(getSubmitButton()).toBeDisabled();
  expect(screen.getByText(/A document hasn’t uploaded/)).toBeOnTheScreen();
});

test('disables Submit for a deactivated type and says why', async () => {
  await renderSummary({ documentType: buildDocumentType({ active: false }) });
  expect(getSubmitButton()).toBeDisabled();
  expect(screen.getByText(/isn’t taking applications/)).toBeOnTheScreen();
});

test('names a required field that was added since the draft loaded', async () => {
  const app = await renderSummary(
    {},
    { routes: { [SUBMIT_ROUTE]: buildProblem(422, 'validation_failed') } },
  );
  app.backend.application = buildDraft({
    documentType: buildDocumentType({ formFields: [buildField()] }),
  });
  await consentAndSubmit(app);
  expect(await screen.findByText('Still needed: Occupation')).toBeOnTheScreen();
});
