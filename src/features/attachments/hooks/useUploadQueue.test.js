import { buildDraft } from '../../../../testkit/draftFactories';
import { buildUploadResponse } from '../../../../testkit/fakeFileAdapters';
import { buildProblem, PENDING_RESPONSE } from '../../../../testkit/fakeServer';
import { advanceTime, setOnline } from '../../../../testkit/renderApp';
import {
  CREATE_ATTACHMENT_ROUTE,
  FAMILY_CARD_SLOT,
  renderAppWithDraft,
} from '../../../../testkit/uploads';
import {
  confirmLocalDraft,
  saveLocalDraft,
} from '../../../store/slices/draftsSlice';
import { discardUploads } from '../utils/uploadThunks';

const connectionError = new Error('connection was reset');

test('sends the stored file to its upload URL', async () => {
  const { attachPhoto, fileStore, server } = await renderAppWithDraft();

  await attachPhoto();

  expect(server.getRequests(CREATE_ATTACHMENT_ROUTE)[0].body).toEqual({
    kind: 'familyCard',
    mime: 'image/jpeg',
    sizeBytes: 421_888,
  });
  expect(fileStore.uploadFile).toHaveBeenCalledWith(
    expect.stringContaining('/uploads/resident-1/'),
    expect.objectContaining({ url: 'https://lontar.example/upload-1' }),
  );
});

test('deletes the file once the server confirms it', async () => {
  const { attachPhoto, fileStore } = await renderAppWithDraft();
  await attachPhoto();
  expect(fileStore.listFiles('resident-1')).toEqual([]);
});

test('waits for a connection', async () => {
  const { attachPhoto, fileStore } = await renderAppWithDraft();
  await setOnline(false);
  await attachPhoto();
  expect(fileStore.uploadFile).not.toHaveBeenCalled();

  await setOnline(true);

  expect(fileStore.uploadFile).toHaveBeenCalledTimes(1);
});

test('waits until the server has created the draft', async () => {
  const localDraft = {
    ...buildDraft(),
    isLocalOnly: true,
  };
  const { attachPhoto, dispatch, fileStore } = await renderAppWithDraft({
    routes: { 'POST /applications': PENDING_RESPONSE },
  });
  await dispatch(saveLocalDraft(localDraft));
  await attachPhoto();
  expect(fileStore.uploadFile).not.toHaveBeenCalled();

  await dispatch(confirmLocalDraft(localDraft));

  expect(fileStore.uploadFile).toHaveBeenCalledTimes(1);
});

test('sends one file at a time', async () => {
  const { attachPhoto, fileStore } = await renderAppWithDraft();
  fileStore.uploadFile.mockReturnValue(PENDING_RESPONSE);
  await attachPhoto();

  await attachPhoto({ ...FAMILY_CARD_SLOT, kind: 'policeReport' });

  expect(fileStore.uploadFile).toHaveBeenCalledTimes(1);
});

test('keeps only the newest file of a slot', async () => {
  const { attachPhoto, fileStore } = await renderAppWithDraft();
  fileStore.uploadFile.mockReturnValue(PENDING_RESPONSE);
  await attachPhoto();

  await attachPhoto();

  const [newestUri] = fileStore.uploadFile.mock.calls[1];
  expect(fileStore.listFiles('resident-1')).toEqual([newestUri]);
});

test('doubles the delay after each transport failure', async () => {
  const { attachPhoto, fileStore } = await renderAppWithDraft();
  fileStore.uploadFile.mockRejectedValue(connectionError);
  await attachPhoto();

  const attemptCountsBySecond = [];
  for (let second = 1; second <= 7; second += 1) {
    await advanceTime(1000);
    attemptCountsBySecond.push(fileStore.uploadFile.mock.calls.length);
  }

  expect(attemptCountsBySecond).toEqual([2, 2, 3, 3, 3, 3, 4]);
});

test('retries without a delay after a reconnect', async () => {
  const { attachPhoto, fileStore } = await renderAppWithDraft();
  fileStore.uploadFile.mockRejectedValueOnce(connectionError);
  await attachPhoto();
  await setOnline(false);

  await setOnline(true);

  expect(fileStore.uploadFile).toHaveBeenCalledTimes(2);
});

test('waits for the Retry-After of a rate limit', async () => {
  const { attachPhoto, server } = await renderAppWithDraft({
    routes: {
      [CREATE_ATTACHMENT_ROUTE]: buildProblem(429, 'rate_limited', {
        headers: { 'retry-after': '60' },
      }),
    },
  });
  await attachPhoto();
  await advanceTime(59_000);
  expect(server.getRequests(CREATE_ATTACHMENT_ROUTE)).toHaveLength(1);

  await advanceTime(1000);

  expect(server.getRequests(CREATE_ATTACHMENT_ROUTE)).toHaveLength(2);
});

test.each([
  ['an expired URL', buildUploadResponse({ code: 'signed_url_expired' }, 403)],
  ['an interrupted body', buildUploadResponse({ code: 'bad_request' }, 400)],
  ['a voided attachment', buildUploadResponse({ code: 'not_found' }, 404)],
  ['a proxy timeout', { status: 408, body: '' }],
  ['a proxy error page', { status: 502, body: '<html>Bad Gateway</html>' }],
])('retries with a new URL after %s', async (_description, response) => {
  const { attachPhoto, fileStore } = await renderAppWithDraft();
  fileStore.uploadFile.mockResolvedValueOnce(response);
  await attachPhoto();

  await advanceTime(1000);

  expect(fileStore.uploadFile.mock.lastCall[1].url).toBe(
    'https://lontar.example/upload-2',
  );
});

test('does not upload twice after a lost response', async () => {
  const { attachPhoto, fileStore, server } = await renderAppWithDraft();
  fileStore.uploadFile.mockRejectedValueOnce(connectionError);
  await attachPhoto();
  server.setRoutes({
    'GET /applications/application-1': buildDraft(),
  });

  await advanceTime(1000);

  expect(fileStore.uploadFile).toHaveBeenCalledTimes(1);
  expect(fileStore.listFiles('resident-1')).toEqual([]);
});

test('completes an upload that the HTTP client sent twice', async () => {
  const { attachPhoto, fileStore, server } = await renderAppWithDraft();
  fileStore.uploadFile.mockResolvedValue(
    buildUploadResponse({ code: 'upload_completed' }, 409),
  );
  await attachPhoto();
  server.setRoutes({ 'GET /applications/application-1': buildDraft() });

  await advanceTime(1000);

  expect(fileStore.listFiles('resident-1')).toEqual([]);
});

test.each([
  [404, 'not_found'],
  [409, 'application_not_editable'],
])('deletes the file when the server answers %d %s', async (status, code) => {
  const { attachPhoto, fileStore } = await renderAppWithDraft({
    routes: { [CREATE_ATTACHMENT_ROUTE]: buildProblem(status, code) },
  });
  await attachPhoto();
  expect(fileStore.listFiles('resident-1')).toEqual([]);
});

test('discards the files of one application only', async () => {
  const { attachPhoto, dispatch, fileStore } = await renderAppWithDraft();
  await setOnline(false);
  await attachPhoto({ ...FAMILY_CARD_SLOT, applicationId: 'application-2' });
  const expectedFiles = fileStore.listFiles('resident-1');
  await attachPhoto();

  await dispatch(discardUploads('application-1'));

  expect(fileStore.listFiles('resident-1')).toEqual(expectedFiles);
});
