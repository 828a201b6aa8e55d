import { screen } from '@testing-library/react-native';
import {
  buildApplicationInState,
  buildApplicationRoutes,
} from '../../../../testkit/applications';
import { buildProblem, PENDING_RESPONSE } from '../../../../testkit/fakeServer';
import {
  findButton,
  pressButton,
  pressControl,
} from '../../../../testkit/interactions';
import { renderApp, setOnline } from '../../../../testkit/renderApp';
import { publishApplication } from '../../../../testkit/socketMessages';

const submittedApplication = buildApplicationInState('Submitted');
const rejectedApplication = buildApplicationInState('Rejected', {
  id: 'application-2',
});

function renderList(routes) {
  return renderApp({ route: ['Tabs', { screen: 'Applications' }], routes });
}

// The unfiltered list's second page never arrives.
function buildPartlyLoadedRoutes() {
  const routes = buildApplicationRoutes(
    [submittedApplication, rejectedApplication],
    { pageSize: 1 },
  );
  return {
    ...routes,
    'GET /applications': request =>
      request.params.cursor
        ? PENDING_RESPONSE
        : routes['GET /applications'](request),
  };
}

test('separates applications in progress from finished ones', async () => {
  await renderList(
    buildApplicationRoutes([submittedApplication, rejectedApplication]),
  );
  await screen.findByText('Finished');

  const texts = screen
    .getAllByText(/^(In progress|Submitted|Finished|Rejected)$/)
    .map(text => text.props.children);

  // The filter chips come first.
  expect(texts.slice(-4)).toEqual([
    'In progress',
    'Submitted',
    'Finished',
    'Rejected',
  ]);
});

test('counts the applications of every page', async () => {
  await renderList(buildPartlyLoadedRoutes());

  expect(await screen.findByText('2 in total')).toBeOnTheScreen();
});

test('offers a filter only for states that have an application', async () => {
  await renderList(
    buildApplicationRoutes([submittedApplication, rejectedApplication]),
  );

  const filters = await screen.findAllByRole('radio');

  expect(filters.map(filter => filter.props.accessibilityLabel)).toEqual([
    'All',
    'Submitted',
    'Rejected',
  ]);
});

test('labels a free application and its filter Approved', async () => {
  await renderList(
    buildApplicationRoutes([buildApplicationInState('Paid', { fee: 0 })]),
  );

  expect(await findButton(/Approved/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Approved' })).toBeOnTheScreen();
  expect(screen.queryByText('Paid')).toBeNull();
});

test('filters the cached list while offline', async () => {
  await renderList(
    buildApplicationRoutes([submittedApplication, rejectedApplication]),
  );
  await findButton(/Submitted/);
  await setOnline(false);

  await pressControl('radio', 'Rejected');

  expect(await findButton(/Rejected/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Submitted/ })).toBeNull();
});

test('asks the server for a state whose page is not loaded', async () => {
  await renderList(buildPartlyLoadedRoutes());

  await pressControl('radio', 'Rejected');

  expect(await findButton(/Rejected/)).toBeOnTheScreen();
});

test('says that a state whose page is not cached needs a connection', async () => {
  await renderList(buildPartlyLoadedRoutes());
  await findButton(/Submitted/);
  await setOnline(false);

  await pressControl('radio', 'Rejected');

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  await renderList(
    buildApplicationRoutes([submittedApplication, rejectedApplication], {
      pageSize: 1,
    }),
  );

  expect(await findButton(/Rejected/)).toBeOnTheScreen();
});

test('offers Show all when the filtered application changes state', async () => {
  const app = await renderList(buildApplicationRoutes([submittedApplication]));
  await pressControl('radio', 'Submitted');

  await publishApplication(app, buildApplicationInState('Returned'));

  expect(await findButton('Show all')).toBeOnTheScreen();
});

test('includes a draft that exists only on this phone', async () => {
  const { user } = await renderApp();
  const shortcut = await findButton('Apply for Identity card');
  await setOnline(false);
  await user.press(shortcut);
  await pressControl('radio', /New document/);
  await pressButton('Continue');
  await pressButton('Close');

  await pressControl('tab', 'Applications');

  expect(await findButton(/Draft/)).toBeOnTheScreen();
});

test('opens the detail of an application', async () => {
  await renderList(buildApplicationRoutes([submittedApplication]));

  await pressButton(/Submitted/);

  expect(await screen.findByText('You’re in the queue')).toBeOnTheScreen();
});

test('shows the empty state without applications', async () => {
  await renderList();

  expect(await screen.findByText('No applications yet')).toBeOnTheScreen();
});

test('offers Retry when the list fails to load', async () => {
  await renderList({
    'GET /applications': buildProblem(500, 'internal_error'),
  });

  expect(await findButton('Retry')).toBeOnTheScreen();
});
