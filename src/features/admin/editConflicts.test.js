import { screen } from '@testing-library/react-native';
import {
  renderAsAdministrator,
  renderTypeEditor,
  UPDATE_TYPE_ROUTE,
} from '../../../testkit/administration';
import { buildDocumentType, buildOffice } from '../../../testkit/factories';
import { buildProblem } from '../../../testkit/fakeServer';
import {
  fillInput,
  pressButton,
  pressControl,
} from '../../../testkit/interactions';
import { advanceTime, setForeground } from '../../../testkit/renderApp';

const CONFLICT_TITLE = 'Someone saved first';
const CONFLICT_MESSAGE = /Another administrator has just changed this/;

/** A PUT route that accepts only an update of the revision of `record`. */
function buildUpdateRoute(record) {
  return ({ body }) =>
    body.expectedRevision === record.revision
      ? { ...record, ...body, revision: record.revision + 1 }
      : buildProblem(409, 'revision_conflict');
}

function saveTypeAsColleague(server, changes) {
  const documentType = buildDocumentType({ ...changes, revision: 2 });
  server.setRoutes({
    'GET /document-types': { items: [documentType] },
    [UPDATE_TYPE_ROUTE]: buildUpdateRoute(documentType),
  });
}

function saveOfficeAsColleague(server, changes) {
  const office = buildOffice({ ...changes, revision: 2 });
  server.setRoutes({
    'GET /office': office,
    'PUT /office': buildUpdateRoute(office),
  });
}

describe('a document type', () => {
  async function saveFeeAfterColleague(colleagueChanges) {
    const app = await renderTypeEditor();
    await fillInput('Fee', '10000');
    saveTypeAsColleague(app.server, colleagueChanges);
    await pressButton('Save');
    await screen.findByText(CONFLICT_TITLE);
    return app;
  }

  test('shows a value that only the colleague changed as kept', async () => {
    await saveFeeAfterColleague({ serviceDays: 7 });
    expect(screen.getByText('7')).toBeOnTheScreen();
    expect(screen.getByText('Theirs is kept')).toBeOnTheScreen();
  });

  test('shows both values of a field that both changed', async () => {
    await saveFeeAfterColleague({ fee: 30000 });
    expect(screen.getByText('Rp30.000')).toBeOnTheScreen();
    expect(screen.getByText('Rp10.000')).toBeOnTheScreen();
  });

  test('saves the changes of both once they are combined', async () => {
    const { saveType } = await saveFeeAfterColleague({
      serviceDays: 7,
      formFields: [],
    });
    await pressButton('Combine our changes');
    expect(await saveType()).toMatchObject({
      fee: 10000,
      serviceDays: 7,
      formFields: [],
    });
  });

  test('combines to the typed value of a field that both changed', async () => {
    const { saveType } = await saveFeeAfterColleague({ fee: 30000 });
    await pressButton('Combine our changes');
    expect((await saveType()).fee).toBe(10000);
  });

  test('keeps a field removed when the changes are combined', async () => {
    const { server, saveType } = await renderTypeEditor({ section: 'Form' });
    await pressButton(/Place of birth/);
    await pressButton('Remove field');
    await pressButton('Remove');
    saveTypeAsColleague(server, { fee: 30000 });
    await pressButton('Save');
    await pressButton('Combine our changes');
    const { formFields } = await saveType();
    expect(formFields).toEqual(buildDocumentType().formFields.slice(1));
  });

  test('asks before leaving with combined changes unsaved', async () => {
    await saveFeeAfterColleague({ serviceDays: 7 });
    await pressButton('Combine our changes');
    await pressButton('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('shows the colleague’s revision after Discard mine', async () => {
    await saveFeeAfterColleague({ fee: 30000 });
    await pressButton('Discard mine');
    expect(await screen.findByLabelText('Fee')).toHaveDisplayValue('Rp30.000');
  });

  test('is refused again when the sheet was only closed', async () => {
    const { server } = await saveFeeAfterColleague({ serviceDays: 7 });
    await pressButton('Close');
    await pressButton('Save');
    expect(server.getRequests(UPDATE_TYPE_ROUTE)[1].body).toMatchObject({
      fee: 10000,
      expectedRevision: 1,
    });
  });

  test('conflicts with a revision that a refetch loaded during the edit', async () => {
    const { server } = await renderTypeEditor();
    await setForeground(false);
    saveTypeAsColleague(server, { name: { id: 'KTP', en: 'ID card' } });
    await advanceTime(60_000);
    await setForeground(true);
    await screen.findByRole('heading', { name: 'ID card' });
    await pressButton('Save');
    expect(await screen.findByText(CONFLICT_TITLE)).toBeOnTheScreen();
  });

  test('does not conflict with the user’s own deactivation', async () => {
    const { saveType } = await renderTypeEditor();
    await fillInput('Fee', '10000');
    await pressButton('Deactivate this type');
    await pressButton('Deactivate');
    await screen.findByText('Hidden from residents');
    expect((await saveType()).expectedRevision).toBe(2);
  });

  test('stays inactive when a save follows a colleague’s deactivation', async () => {
    const { server, saveType } = await renderTypeEditor();
    saveTypeAsColleague(server, { active: false });
    await pressButton('Save');
    await screen.findByText(CONFLICT_MESSAGE);
    expect((await saveType()).active).toBe(false);
  });

  test('keeps a colleague’s edit when a refused deactivation is repeated', async () => {
    const { server } = await renderTypeEditor();
    saveTypeAsColleague(server, { fee: 30000 });
    await pressButton('Deactivate this type');
    await pressButton('Deactivate');
    await screen.findByText(CONFLICT_MESSAGE);
    await pressButton('Deactivate');
    await screen.findByText('Hidden from residents');
    expect(server.getRequests(UPDATE_TYPE_ROUTE).at(-1).body.fee).toBe(30000);
  });

  test('closes the confirmation when a colleague deactivated it first', async () => {
    const { server } = await renderTypeEditor();
    saveTypeAsColleague(server, { active: false });
    await pressButton('Deactivate this type');
    await pressButton('Deactivate');
    await screen.findByText('Hidden from residents');
    expect(screen.queryByText('Take applications again?')).toBeNull();
  });
});

describe('the office', () => {
  const shortMonday = [{ weekday: 1, opens: '09:00', closes: '12:00' }];

  async function saveOffice(server) {
    await pressButton('Save');
    await screen.findByText(/ saved$/);
    return server.getRequests('PUT /office').at(-1).body;
  }

  test('saves the details of both once they are combined', async () => {
    const { server } = await renderAsAdministrator({ route: ['Office'] });
    await pressButton('Edit details');
    await pressControl('radio', /WITA/);
    saveOfficeAsColleague(server, { address: 'Jl. Baru 2' });
    await pressButton('Save');
    await pressButton('Combine our changes');
    expect(await saveOffice(server)).toMatchObject({
      address: 'Jl. Baru 2',
      timeZone: 'Asia/Makassar',
    });
  });

  test('saves details without a conflict after a colleague changed the hours', async () => {
    const { server } = await renderAsAdministrator({ route: ['Office'] });
    await pressButton('Edit details');
    saveOfficeAsColleague(server, { hours: shortMonday });
    expect((await saveOffice(server)).hours).toEqual(shortMonday);
  });

  test('keeps the typed hours of a day that a colleague changed first', async () => {
    const { server } = await renderAsAdministrator({ route: ['Office'] });
    await pressButton(/Monday/);
    await fillInput('Closes', '11:00');
    saveOfficeAsColleague(server, { hours: shortMonday });
    await pressButton('Save');
    await screen.findByText(CONFLICT_MESSAGE);
    expect((await saveOffice(server)).hours).toEqual([
      { weekday: 1, opens: '08:00', closes: '11:00' },
    ]);
  });

  test('reports a conflict when a colleague’s hours arrive behind the open sheet', async () => {
    const { server } = await renderAsAdministrator({ route: ['Office'] });
    await pressButton(/Monday/);
    saveOfficeAsColleague(server, { hours: shortMonday });
    await setForeground(false);
    await advanceTime(60_000);
    await setForeground(true);
    await advanceTime(1000);
    await pressButton('Save');
    expect(await screen.findByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
  });

  test('saves hours without a conflict after a colleague changed another day', async () => {
    const { server } = await renderAsAdministrator({ route: ['Office'] });
    await pressButton(/Saturday/);
    await pressControl('checkbox', 'The office is open');
    saveOfficeAsColleague(server, { hours: shortMonday });
    const { hours } = await saveOffice(server);
    expect(hours.map(day => day.weekday)).toEqual([1, 6]);
  });
});
