import { screen } from '@testing-library/react-native';
import { buildDraft } from '../../../../testkit/draftFactories';
import { buildProblem, PENDING_RESPONSE } from '../../../../testkit/fakeServer';
import { pressButton } from '../../../../testkit/interactions';
import { setOnline } from '../../../../testkit/renderApp';
import {
  renderWithDraftBackend,
  renderWizardStep,
  waitForAutosave,
} from '../../../../testkit/renderWizard';

function renderDrafts(options) {
  return renderWithDraftBackend({
    application: buildDraft(),
    route: ['Drafts'],
    ...options,
  });
}

async function renderDraftsWithQueuedPhoto() {
  const app = await renderWizardStep(
    'Attachments',
    buildDraft({ attachments: [] }),
  );
  await setOnline(false);
  await pressButton(/^Gallery/);
  await app.openRoute('Drafts');
  return app;
}

async function deleteDraft() {
  await pressButton('Delete draft: Identity card');
  await pressButton('Delete draft');
}

test('resumes a draft', async () => {
  await renderDrafts();
  await pressButton('Continue draft: Identity card');
  expect(await screen.findByText('Add your documents')).toBeOnTheScreen();
});

test('keeps a draft when the deletion is not confirmed', async () => {
  const { backend } = await renderDrafts();
  await pressButton('Delete draft: Identity card');
  await pressButton('Keep draft');
  await waitForAutosave();
  expect(backend.application).toBeDefined();
});

describe('a draft deleted offline', () => {
  async function renderOfflineDeletion() {
    const app = await renderDrafts();
    await screen.findByText('Identity card');
    await setOnline(false);
    await deleteDraft();
    return app;
  }

  test('is hidden at once', async () => {
    await renderOfflineDeletion();
    expect(screen.getByText('No drafts')).toBeOnTheScreen();
  });

  test('is deleted on the server after reconnecting', async () => {
    const { backend } = await renderOfflineDeletion();
    await setOnline(true);
    await waitForAutosave();
    expect(backend.application).toBeUndefined();
  });
});

test('marks a draft that is not synced', async () => {
  await renderDraftsWithQueuedPhoto();
  expect(screen.getByText('Not synced yet')).toBeOnTheScreen();
});

test('deletes the queued files with their draft', async () => {
  const app = await renderDraftsWithQueuedPhoto();
  await deleteDraft();
  expect(app.adapters.fileStore.listFiles('resident-1')).toEqual([]);
});

test.each([
  ['a skeleton while it loads', PENDING_RESPONSE, 'Loading'],
  ['Retry after an error', buildProblem(500, 'internal_error'), 'Retry'],
])('shows %s', async (_name, result, expectedLabel) => {
  await renderDrafts({ routes: { 'GET /applications': result } });
  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});
