import { act, screen } from '@testing-library/react-native';
import { buildDraft } from '../../../../testkit/draftFactories';
import { fillInput, pressButton } from '../../../../testkit/interactions';
import { setOnline } from '../../../../testkit/renderApp';
import {
  renderWithDraftBackend,
  renderWizardStep,
  waitForAutosave,
} from '../../../../testkit/renderWizard';
import { signInAs } from '../../../../testkit/signInAs';
import { expireSignIn } from '../../../store/authThunks';

const storedDraft = buildDraft({ attachments: [] });

async function renderWithUnsyncedWork() {
  const app = await renderWizardStep('Form', storedDraft);
  await setOnline(false);
  await fillInput('Place of birth', 'Bantul');
  await pressButton('Continue');
  await pressButton(/^Gallery/);
  await pressButton('Close');
  await app.openRoute('Tabs', { screen: 'Profile' });
  await pressButton('Sign out');
  return app;
}

async function signInOnline(app, uid) {
  await setOnline(true);
  await act(() => signInAs(app, uid));
  await screen.findByRole('tab', { name: 'Apply' });
  await waitForAutosave();
}

const confirmSignOut = () => pressButton('Delete and sign out');
const forceSignOut = ({ runtime }) =>
  act(() => runtime.store.dispatch(expireSignIn()));

test('lists the unsynced work that signing out deletes', async () => {
  await renderWithUnsyncedWork();
  expect(screen.getByText('Changes to 1 application')).toBeOnTheScreen();
  expect(screen.getByText('1 document waiting to upload')).toBeOnTheScreen();
});

test('lists a deletion that the server has not received', async () => {
  const app = await renderWithDraftBackend({
    application: storedDraft,
    route: ['Drafts'],
  });
  await pressButton('Delete draft: Identity card');
  await setOnline(false);
  await pressButton('Delete draft');
  await app.openRoute('Tabs', { screen: 'Profile' });

  await pressButton('Sign out');

  expect(screen.getByText('Deletion of 1 draft')).toBeOnTheScreen();
});

test('removes the warning once the work is synced', async () => {
  await renderWithUnsyncedWork();
  await screen.findByText('Not synced yet');
  await setOnline(true);
  await waitForAutosave();
  expect(screen.queryByText('Not synced yet')).toBeNull();
});

test.each([
  ['a sign-out', confirmSignOut],
  ['a forced sign-out', forceSignOut],
])('sends nothing of the previous user after %s', async (_name, endSignIn) => {
  const app = await renderWithUnsyncedWork();
  await endSignIn(app);
  await signInOnline(app, 'resident-2');
  expect(app.backend.application).toEqual(storedDraft);
});

test('syncs the work when its owner returns after a forced sign-out', async () => {
  const app = await renderWithUnsyncedWork();
  await forceSignOut(app);
  await signInOnline(app, storedDraft.uid);
  expect(app.backend.application).toMatchObject({
    formData: { birthPlace: 'Bantul' },
    attachments: [{ kind: 'familyCard' }],
  });
});
