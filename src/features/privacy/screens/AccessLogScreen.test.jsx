import { screen } from '@testing-library/react-native';
import { buildProblem, PENDING_RESPONSE } from '../../../../testkit/fakeServer';
import { pressButton } from '../../../../testkit/interactions';
import { renderApp, setOnline } from '../../../../testkit/renderApp';

function buildEntry(overrides) {
  return {
    id: '1',
    applicationId: 'application-1',
    reference: 'KTP-27-00418',
    typeCode: 'KTP',
    typeName: { id: 'KTP-el', en: 'Identity card' },
    officerName: 'Budi Santoso',
    at: new Date('2027-01-05T13:40').toISOString(),
    ...overrides,
  };
}

const renderAccessLog = result =>
  renderApp({ route: ['AccessLog'], routes: { 'GET /me/access-log': result } });

test('shows the officer, the time and the application', async () => {
  await renderAccessLog({ items: [buildEntry()] });
  expect(
    await screen.findByRole('button', { name: 'Budi Santoso' }),
  ).toHaveTextContent(/13:40.*Identity card.*KTP-27-00418/);
});

test('names a viewed attachment', async () => {
  await renderAccessLog({
    items: [
      buildEntry({
        attachmentLabel: { id: 'Kartu Keluarga', en: 'Family card' },
      }),
    ],
  });
  expect(
    await screen.findByText('Viewed a file: Family card'),
  ).toBeOnTheScreen();
});

test('shows one heading for each day', async () => {
  const laterEntry = buildEntry({
    id: '3',
    at: new Date('2027-01-06T08:00').toISOString(),
  });
  await renderAccessLog({
    items: [laterEntry, buildEntry({ id: '2' }), buildEntry()],
  });
  expect(await screen.findAllByText('6 January 2027')).toHaveLength(1);
  expect(await screen.findAllByText('5 January 2027')).toHaveLength(1);
});

test('loads the next page at the end of the list', async () => {
  await renderAccessLog(({ params }) =>
    params.cursor === 'page-2'
      ? { items: [buildEntry({ officerName: 'Ratna Dewi' })] }
      : { items: [buildEntry({ id: '2' })], nextCursor: 'page-2' },
  );
  expect(await screen.findByText('Ratna Dewi')).toBeOnTheScreen();
});

test('opens the application of an entry', async () => {
  const { navigation } = await renderAccessLog({ items: [buildEntry()] });
  await pressButton('Budi Santoso');
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ApplicationDetail',
    params: { applicationId: 'application-1' },
  });
});

test('says when no one has viewed the data', async () => {
  await renderAccessLog({ items: [] });
  expect(
    await screen.findByText('No one has viewed your data'),
  ).toBeOnTheScreen();
});

test('shows a skeleton while loading', async () => {
  await renderAccessLog(PENDING_RESPONSE);
  expect(
    await screen.findByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

test('offers Retry when loading fails', async () => {
  await renderAccessLog(buildProblem(503, 'service_unavailable'));
  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});

test('shows the offline state', async () => {
  await renderApp({ route: ['Tabs', { screen: 'Profile' }] });
  await setOnline(false);
  await pressButton('Who viewed my data');
  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});
