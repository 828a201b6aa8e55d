import {
  focusManager,
  onlineManager,
  QueryClient,
} from '@tanstack/react-query';
import { buildDraft } from '../../../../testkit/draftFactories';
import {
  createDraftBackend,
  DRAFT_ID,
  DRAFT_PATH,
} from '../../../../testkit/fakeDraftBackend';
import {
  buildProblem,
  createDeferredResponse,
  NETWORK_FAILURE,
} from '../../../../testkit/fakeServer';
import { createTestRuntime } from '../../../../testkit/renderApp';
import { getApplicationKey } from '../../../api/queryKeys';
import { recordServerTime } from '../../../store/slices/clockSlice';
import {
  selectDeletedIds,
  selectLocalDraft,
} from '../../../store/slices/draftsSlice';
import { createDraftSync } from './draftSync';

const ONE_HOUR_MS = 3_600_000;
const PATCH_ROUTE = `PATCH ${DRAFT_PATH}`;
const serverDraft = buildDraft();
const newDraft = buildDraft({ isLocalOnly: true, updatedAt: undefined });

let stopSync;
afterEach(() => stopSync());

async function startTestSync(application, routes) {
  const backend = createDraftBackend(application);
  const { runtime, server } = await createTestRuntime({
    routes: { ...backend.routes, ...routes },
  });
  const { store } = runtime;
  const queryClient = new QueryClient();
  const sync = createDraftSync(store, queryClient);
  stopSync = sync.startSync();
  return {
    backend,
    queryClient,
    server,
    store,
    sync,
    editBirthPlace: (birthPlace, draft = serverDraft) =>
      sync.editDraft(draft, { formData: { birthPlace } }),
    getLocalDraft: () => selectLocalDraft(store.getState(), DRAFT_ID),
    getCachedDraft: () => queryClient.getQueryData(getApplicationKey(DRAFT_ID)),
  };
}

const waitForSync = () => jest.advanceTimersByTimeAsync(1000);

/** Applies each request to `route` at once, and holds its response until the returned function is called. */
function holdResponses({ backend, server }, route) {
  const { response: released, resolveResponse: releaseResponses } =
    createDeferredResponse();
  server.setRoutes({
    [route]: request => {
      const response = backend.routes[route](request);
      return released.then(() => response);
    },
  });
  return releaseResponses;
}

describe('sending', () => {
  test('sends a burst of edits as one request', async () => {
    const { server, editBirthPlace } = await startTestSync(serverDraft);
    ['B', 'Ba', 'Bantul'].forEach(text => editBirthPlace(text));
    await waitForSync();
    expect(server.getRequests(PATCH_ROUTE)).toMatchObject([
      { body: { formData: { birthPlace: 'Bantul' } } },
    ]);
  });

  test('moves a confirmed edit to the query cache', async () => {
    const context = await startTestSync(serverDraft);
    context.editBirthPlace('Bantul');
    await waitForSync();
    expect(context.getLocalDraft()).toBeUndefined();
    expect(context.getCachedDraft().formData.birthPlace).toBe('Bantul');
  });

  test('creates a draft begun offline once the connection returns', async () => {
    const { backend, editBirthPlace } = await startTestSync();
    onlineManager.setOnline(false);
    editBirthPlace('Bantul', newDraft);
    await waitForSync();
    expect(backend.application).toBeUndefined();

    onlineManager.setOnline(true);
    await waitForSync();
    expect(backend.application.formData.birthPlace).toBe('Bantul');
  });

  test('doubles the delay between retries of a transient failure', async () => {
    const requestTimes = [];
    const { editBirthPlace } = await startTestSync(serverDraft, {
      [PATCH_ROUTE]: () => {
        requestTimes.push(Date.now());
        return NETWORK_FAILURE;
      },
    });
    editBirthPlace('Bantul');
    await jest.advanceTimersByTimeAsync(10_000);
    const elapsedTimes = requestTimes.map(time => time - requestTimes[0]);
    expect(elapsedTimes).toEqual([0, 1000, 3000, 7000]);
  });

  test.each([
    [PATCH_ROUTE, serverDraft, serverDraft],
    ['POST /applications', undefined, newDraft],
  ])(
    'sends an edit made while %s is in flight',
    async (route, storedDraft, draft) => {
      const context = await startTestSync(storedDraft);
      const releaseResponses = holdResponses(context, route);
      context.editBirthPlace('Ban', draft);
      await waitForSync();

      context.editBirthPlace('Bantul', draft);
      releaseResponses();
      await waitForSync();

      expect(context.backend.application.formData.birthPlace).toBe('Bantul');
    },
  );

  test('ignores the result of a fetch that began before the edit', async () => {
    const context = await startTestSync(serverDraft);
    const staleFetch = createDeferredResponse();
    context.queryClient.prefetchQuery({
      queryKey: getApplicationKey(DRAFT_ID),
      queryFn: jest
        .fn(() => context.backend.application)
        .mockReturnValueOnce(staleFetch.response),
    });
    context.editBirthPlace('Bantul');
    await waitForSync();

    staleFetch.resolveResponse(serverDraft);
    await waitForSync();

    expect(context.getCachedDraft().formData.birthPlace).toBe('Bantul');
  });

  test('sends an edit on leaving the foreground, without a timer', async () => {
    const { server, editBirthPlace } = await startTestSync(serverDraft);
    const request = new Promise(resolve => {
      server.setRoutes({
        [PATCH_ROUTE]: ({ body }) => {
          resolve(body);
          return serverDraft;
        },
      });
    });
    editBirthPlace('Bantul');
    focusManager.setFocused(false);
    expect(await request).toMatchObject({ formData: { birthPlace: 'Bantul' } });
  });

  test('sends nothing after it is stopped', async () => {
    const { server, editBirthPlace } = await startTestSync(serverDraft);
    editBirthPlace('Bantul');
    stopSync();
    await waitForSync();
    expect(server.getRequests(PATCH_ROUTE)).toEqual([]);
  });
});

describe('conflicts', () => {
  test('an offline edit wins although the device clock is one hour slow', async () => {
    const { backend, store, editBirthPlace } = await startTestSync(serverDraft);
    const serverTime = Date.now() + ONE_HOUR_MS;
    store.dispatch(recordServerTime(serverTime));
    onlineManager.setOnline(false);
    backend.application = buildDraft({
      updatedAt: new Date(serverTime - 60_000).toISOString(),
    });

    editBirthPlace('Bantul');
    onlineManager.setOnline(true);
    await waitForSync();

    expect(backend.application.formData.birthPlace).toBe('Bantul');
  });

  test('dates an edit 1 ms after a copy that is ahead of the clock', async () => {
    const futureDraft = buildDraft({ updatedAt: '2027-01-08T03:00:45.000Z' });
    const { editBirthPlace, getLocalDraft } = await startTestSync(futureDraft);
    editBirthPlace('Bantul', futureDraft);
    expect(getLocalDraft().updatedAt).toBe('2027-01-08T03:00:45.001Z');
  });

  test('a later edit from another device replaces the local one', async () => {
    const context = await startTestSync(serverDraft);
    context.editBirthPlace('Bantul');
    context.backend.application = buildDraft({
      formData: { birthPlace: 'Klaten' },
      updatedAt: new Date(Date.now() + 500).toISOString(),
    });
    await waitForSync();
    expect(context.getLocalDraft()).toBeUndefined();
    expect(context.getCachedDraft().formData.birthPlace).toBe('Klaten');
  });

  test.each([
    [404, 'not_found'],
    [409, 'application_not_editable'],
  ])('drops the local copy when PATCH gives %i', async (status, code) => {
    const { editBirthPlace, getLocalDraft } = await startTestSync(serverDraft, {
      [PATCH_ROUTE]: buildProblem(status, code),
    });
    editBirthPlace('Bantul');
    await waitForSync();
    expect(getLocalDraft()).toBeUndefined();
  });

  test('keeps the local draft and the reason when POST gives 409', async () => {
    const { editBirthPlace, getLocalDraft } = await startTestSync(undefined, {
      'POST /applications': buildProblem(409, 'open_application_exists'),
    });
    editBirthPlace('Bantul', newDraft);
    await waitForSync();
    expect(getLocalDraft()).toMatchObject({
      formData: { birthPlace: 'Bantul' },
      syncError: { code: 'open_application_exists' },
    });
  });
});

describe('deleting', () => {
  test('deletes a draft whose creation is still in flight', async () => {
    const context = await startTestSync();
    const releaseResponses = holdResponses(context, 'POST /applications');
    context.editBirthPlace('Bantul', newDraft);
    await waitForSync();

    context.sync.deleteDraft(DRAFT_ID);
    releaseResponses();
    await waitForSync();

    expect(context.backend.application).toBeUndefined();
    expect(context.getCachedDraft()).toBeUndefined();
  });

  test.each([
    ['keeps', 'a network failure', NETWORK_FAILURE, [DRAFT_ID]],
    ['completes', 'a 404', buildProblem(404, 'not_found'), []],
  ])('%s a deletion after %s', async (_verb, _cause, result, expectedIds) => {
    const { store, sync } = await startTestSync(serverDraft, {
      [`DELETE ${DRAFT_PATH}`]: result,
    });
    sync.deleteDraft(DRAFT_ID);
    await waitForSync();
    expect(selectDeletedIds(store.getState())).toEqual(expectedIds);
  });
});
