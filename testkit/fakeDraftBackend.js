import { summarizeDraft } from '../src/features/apply/utils/draftMerging';
import { buildDraft } from './draftFactories';
import {
  buildApplication,
  buildAttachment,
  buildDocumentType,
} from './factories';
import { createFakeAdapters } from './fakeAdapters';
import { buildUploadResponse } from './fakeFileAdapters';
import { buildProblem } from './fakeServer';

export const DRAFT_ID = buildDraft().id;
export const DRAFT_PATH = `/applications/${DRAFT_ID}`;

/**
 * The `routes` and `adapters` of a server that stores one application, as `backend.application`.
 * The first draft that the app starts gets DRAFT_ID.
 */
export function createDraftBackend(
  application,
  documentType = application?.documentType ?? buildDocumentType(),
) {
  const backend = { application };

  function storeChanges(changes) {
    if (!backend.application) return buildProblem(404, 'not_found');
    backend.application = { ...backend.application, ...changes };
    return backend.application;
  }

  function applyPatch({ body }) {
    const storedTime = Date.parse(backend.application?.updatedAt);
    return storeChanges(Date.parse(body.updatedAt) > storedTime ? body : {});
  }

  function storeSubmission(state) {
    const { reference, applicant, submittedAt, allowedActions, events } =
      buildApplication();
    return storeChanges({
      state,
      reference,
      applicant,
      submittedAt,
      allowedActions,
      events,
    });
  }

  function storeUpload(kind) {
    const uploadedAt = new Date().toISOString();
    const attachment = buildAttachment({ id: kind, kind, uploadedAt });
    const otherAttachments = backend.application.attachments.filter(
      stored => stored.kind !== kind,
    );
    storeChanges({ attachments: [...otherAttachments, attachment] });
    return buildUploadResponse(attachment);
  }

  backend.routes = {
    'GET /document-types': { items: documentType.active ? [documentType] : [] },
    'GET /applications': ({ params: { state: states } }) => ({
      items: [backend.application]
        .filter(Boolean)
        .filter(({ state }) => states.length === 0 || states.includes(state))
        .map(summarizeDraft),
      stateCounts: {},
    }),
    'POST /applications': request => {
      backend.application ??= buildDraft({
        ...request.body,
        documentType,
        attachments: [],
      });
      return applyPatch(request);
    },
    [`GET ${DRAFT_PATH}`]: () => storeChanges({}),
    [`PATCH ${DRAFT_PATH}`]: applyPatch,
    [`DELETE ${DRAFT_PATH}`]: () => {
      backend.application = undefined;
    },
    [`POST ${DRAFT_PATH}/attachments`]: ({ body: { kind } }) => ({
      id: kind,
      uploadUrl: `/uploads/${kind}`,
    }),
    [`POST ${DRAFT_PATH}/submit`]: () => storeSubmission('Submitted'),
    [`POST ${DRAFT_PATH}/resubmit`]: () => storeSubmission('Resubmitted'),
  };

  const { crypto, fileStore } = createFakeAdapters();
  fileStore.uploadFile.mockImplementation(async (_uri, { url }) =>
    storeUpload(url.split('/').pop()),
  );
  const generateId = jest.fn(crypto.generateId).mockReturnValueOnce(DRAFT_ID);
  backend.adapters = { crypto: { ...crypto, generateId }, fileStore };
  return backend;
}
