import { screen } from '@testing-library/react-native';
import {
  renderAsAdministrator,
  renderTypeEditor,
  UPDATE_TYPE_ROUTE,
} from '../../../../testkit/administration';
import { buildDocumentType } from '../../../../testkit/factories';
import { buildProblem, PENDING_RESPONSE } from '../../../../testkit/fakeServer';
import { fillInput, pressButton } from '../../../../testkit/interactions';

function renderWithResult(result) {
  return renderAsAdministrator({
    route: ['DocumentTypes'],
    routes: { 'GET /document-types': result },
  });
}

test('shows a skeleton while the types load', async () => {
  await renderWithResult(PENDING_RESPONSE);
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('offers Retry when the types fail to load', async () => {
  await renderWithResult(buildProblem(503, 'service_unavailable'));
  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});

test('lists a type as soon as it is created', async () => {
  const { saveType } = await renderTypeEditor({ isNew: true });
  await fillInput('Name in Indonesian', 'Akta Perkawinan');
  await saveType();
  expect(
    await screen.findByRole('button', { name: /Akta Perkawinan/ }),
  ).toBeOnTheScreen();
});

test('lists a deactivated type under Deactivated', async () => {
  await renderTypeEditor();
  await pressButton('Deactivate this type');
  await pressButton('Deactivate');
  await screen.findByText('Hidden from residents');
  await pressButton('Back');
  expect(await screen.findByText('Deactivated · 1')).toBeOnTheScreen();
});

test('sends no unsaved edit with a deactivation', async () => {
  const { server } = await renderTypeEditor();
  await fillInput('Fee', '99000');
  await pressButton('Deactivate this type');
  await pressButton('Deactivate');
  await screen.findByText('Hidden from residents');
  expect(server.getRequests(UPDATE_TYPE_ROUTE)[0].body.fee).toBe(25000);
});

test('reactivates a type', async () => {
  await renderTypeEditor({
    documentType: buildDocumentType({ active: false }),
  });
  await pressButton('Reactivate this type');
  await pressButton('Reactivate');
  expect(await screen.findByText('Open for applications')).toBeOnTheScreen();
});

test('keeps a deactivated type inactive when it is edited', async () => {
  const { saveType } = await renderTypeEditor({
    documentType: buildDocumentType({ active: false }),
  });
  await fillInput('Fee', '0');
  expect((await saveType()).active).toBe(false);
});
