import { screen } from '@testing-library/react-native';
import { buildProblem } from '../../../../testkit/fakeServer';
import { pressButton } from '../../../../testkit/interactions';
import { advanceTime, setOnline } from '../../../../testkit/renderApp';
import { renderAsOfficer } from '../../../../testkit/renderAsOfficer';
import { sendSocketMessage } from '../../../../testkit/socketMessages';
import { buildQueueItem } from '../../../../testkit/staffFactories';

const SEARCH_ROUTE = 'POST /queue/search';

function renderSearch(result = { items: [buildQueueItem()] }) {
  return renderAsOfficer({
    route: ['Search'],
    routes: { [SEARCH_ROUTE]: result },
  });
}

async function renderAndTypeTerm(term, result) {
  const app = await renderSearch(result);
  await app.user.type(screen.getByRole('searchbox'), term);
  return app;
}

test('sends one request, with the trimmed term in its body', async () => {
  const { getRequestBodies } = await renderAndTypeTerm(' siti r ');
  await screen.findByText('Siti Rahma');
  expect(getRequestBodies(SEARCH_ROUTE)).toEqual([{ term: 'siti r' }]);
});

test('sends no request for fewer than three characters', async () => {
  const { getRequestBodies } = await renderAndTypeTerm('si ');
  await advanceTime(1000);
  expect(screen.getByText('Find any application')).toBeOnTheScreen();
  expect(getRequestBodies(SEARCH_ROUTE)).toEqual([]);
});

test('opens a result in Review', async () => {
  await renderAndTypeTerm('siti');
  await pressButton(/KTP-27-00418/);
  expect(await screen.findByText('Automatic checks')).toBeOnTheScreen();
});

test('does not repeat the search while a result is open', async () => {
  const { adapters, server } = await renderAndTypeTerm('siti');
  await pressButton(/KTP-27-00418/);
  await sendSocketMessage(adapters, { applicationId: 'a', version: 2 });
  await advanceTime(5000);
  expect(server.getRequests(SEARCH_ROUTE)).toHaveLength(1);
});

test('labels the result of a deleted account', async () => {
  await renderAndTypeTerm('KTP', {
    items: [buildQueueItem({ applicantName: '' })],
  });
  expect(await screen.findByText('Deleted account')).toBeOnTheScreen();
});

test('shows an empty state when nothing matches', async () => {
  await renderAndTypeTerm('siti', { items: [] });
  expect(await screen.findByText('No application found')).toBeOnTheScreen();
});

test('keeps the term when the search fails', async () => {
  await renderAndTypeTerm('siti', buildProblem(503, 'service_unavailable'));
  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('siti');
});

test('shows the offline state instead of results', async () => {
  const { user } = await renderSearch();
  await setOnline(false);
  await user.paste(screen.getByRole('searchbox'), 'siti');
  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

test('clears the term', async () => {
  await renderAndTypeTerm('si');
  await pressButton('Clear search');
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
});
