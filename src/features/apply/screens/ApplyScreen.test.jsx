import { screen } from '@testing-library/react-native';
import { buildDraft } from '../../../../testkit/draftFactories';
import { buildApplication } from '../../../../testkit/factories';
import { DRAFT_ID } from '../../../../testkit/fakeDraftBackend';
import { buildProblem, PENDING_RESPONSE } from '../../../../testkit/fakeServer';
import { pressButton, pressControl } from '../../../../testkit/interactions';
import { setOnline } from '../../../../testkit/renderApp';
import {
  renderWithDraftBackend,
  waitForAutosave,
} from '../../../../testkit/renderWizard';

function renderApplyTab(options) {
  return renderWithDraftBackend({
    route: ['Tabs', { screen: 'Apply' }],
    ...options,
  });
}

async function renderAndChooseType(options) {
  const app = await renderApplyTab(options);
  await pressButton(/Identity card/);
  return app;
}

describe('the list of types', () => {
  test('shows the fee, the days and the attachments of a new document', async () => {
    await renderApplyTab();
    expect(await screen.findByText('Rp25.000')).toBeOnTheScreen();
    expect(screen.getByText('3 working days')).toBeOnTheScreen();
    expect(screen.getByText('Family card')).toBeOnTheScreen();
  });

  test('shows a skeleton while it loads', async () => {
    await renderApplyTab({
      routes: { 'GET /document-types': PENDING_RESPONSE },
    });
    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  test('explains an empty catalogue', async () => {
    await renderApplyTab({ routes: { 'GET /document-types': { items: [] } } });
    expect(
      await screen.findByText('No documents to apply for yet'),
    ).toBeOnTheScreen();
  });

  test('loads on Retry after an error', async () => {
    const { backend, server } = await renderApplyTab({
      routes: { 'GET /document-types': buildProblem(500, 'internal_error') },
    });
    await screen.findByText('We couldn’t load this');
    server.setRoutes(backend.routes);
    await pressButton('Retry');
    expect(await screen.findByText('3 working days')).toBeOnTheScreen();
  });
});

describe('starting an application', () => {
  test('is blocked by an open application of the type', async () => {
    await renderAndChooseType({ application: buildApplication() });
    expect(screen.getByText(/open application exists/)).toBeOnTheScreen();
  });

  test('links to the open application', async () => {
    const app = await renderAndChooseType({ application: buildApplication() });
    await pressButton('View that application');
    expect(app.navigation.getCurrentRoute()).toMatchObject({
      name: 'ApplicationDetail',
      params: { applicationId: DRAFT_ID },
    });
  });

  test.each([
    ['incomplete', {}, 'A little about you'],
    ['complete', { birthPlace: 'Sleman' }, 'Add your documents'],
  ])(
    'resumes a draft whose form is %s at its next step',
    async (_name, formData, expectedTitle) => {
      await renderAndChooseType({
        application: buildDraft({ formData }),
      });
      await pressButton('Continue draft');
      expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    },
  );

  test('can begin a second draft of the type', async () => {
    await renderAndChooseType({
      application: buildDraft({ id: 'other-draft' }),
    });
    await pressButton('Start a new one');
    expect(
      await screen.findByRole('button', { name: 'Choose a reason' }),
    ).toBeDisabled();
  });

  test('lists the required attachments of the chosen reason', async () => {
    await renderAndChooseType();
    await pressControl('radio', /lost one/);
    expect(screen.getByText('Police loss report')).toBeOnTheScreen();
  });

  test('leaves no draft when the wizard is closed at the reason', async () => {
    const { backend } = await renderAndChooseType();
    await pressControl('radio', /lost one/);
    await pressButton('Close');
    await waitForAutosave();
    expect(backend.application).toBeUndefined();
  });

  test('creates the draft once the reason is confirmed', async () => {
    const { backend } = await renderAndChooseType();
    await pressControl('radio', /lost one/);
    await pressButton('Continue');
    await waitForAutosave();
    expect(backend.application).toMatchObject({ reason: 'lost' });
  });

  test('marks the type with a draft that was begun offline', async () => {
    await renderAndChooseType();
    await setOnline(false);
    await pressControl('radio', /lost one/);
    await pressButton('Continue');
    await pressButton('Close');
    expect(screen.getByText('Draft')).toBeOnTheScreen();
  });

  test('explains why the server refused the draft', async () => {
    await renderAndChooseType({
      routes: {
        'POST /applications': buildProblem(409, 'open_application_exists', {
          params: { applicationId: 'application-2' },
        }),
      },
    });
    await pressControl('radio', /lost one/);
    await pressButton('Continue');
    expect(
      await screen.findByText(/open application exists/),
    ).toBeOnTheScreen();
    expect(screen.getByText('View that application')).toBeOnTheScreen();
  });

  test('prefills the reason and the form from a rejected application', async () => {
    const rejected = buildApplication({
      id: 'rejected',
      state: 'Rejected',
      reason: 'lost',
      rejectReason: 'The report has expired.',
      allowedActions: [],
    });
    await renderWithDraftBackend({
      routes: { 'GET /applications/rejected': rejected },
      route: ['ApplicationDetail', { applicationId: rejected.id }],
    });
    await pressButton(/again/i);
    expect(screen.getByRole('radio', { name: /lost one/ })).toBeChecked();
    await pressButton('Continue');
    expect(screen.getByLabelText('Place of birth')).toHaveDisplayValue(
      'Sleman',
    );
  });
});
