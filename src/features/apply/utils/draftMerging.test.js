import { buildDraft } from '../../../../testkit/draftFactories';
import { buildDocumentType } from '../../../../testkit/factories';
import {
  applyCurrentType,
  mergeDraft,
  mergeDraftRows,
  summarizeDraft,
} from './draftMerging';

const olderDraft = buildDraft({
  reason: 'new',
  updatedAt: '2027-01-08T03:00:00Z',
});
const newerDraft = buildDraft({
  reason: 'lost',
  updatedAt: '2027-01-08T03:00:00.001Z',
});

function mergeRows({ serverDrafts = [], localDrafts = [], deletedIds = [] }) {
  const serverRows = serverDrafts.map(summarizeDraft);
  return mergeDraftRows({ serverRows, localDrafts, deletedIds });
}

describe.each([
  ['local', olderDraft, newerDraft],
  ['server', newerDraft, olderDraft],
])('when the %s copy is newer', (_side, application, localDraft) => {
  test('mergeDraft returns its content', () => {
    expect(mergeDraft(application, localDraft).reason).toBe('lost');
  });

  test('mergeDraftRows lists it once', () => {
    expect(
      mergeRows({ serverDrafts: [application], localDrafts: [localDraft] }),
    ).toMatchObject([{ reason: 'lost' }]);
  });
});

test('lists the most recently edited draft first', () => {
  const rows = mergeRows({
    serverDrafts: [olderDraft],
    localDrafts: [{ ...newerDraft, id: 'local-draft' }],
  });
  expect(rows.map(row => row.id)).toEqual(['local-draft', olderDraft.id]);
});

test('hides a draft whose deletion is queued', () => {
  expect(
    mergeRows({ serverDrafts: [olderDraft], deletedIds: [olderDraft.id] }),
  ).toEqual([]);
});

test('hides the local edit of a draft that another device submitted', () => {
  const serverDrafts = [{ ...olderDraft, state: 'Submitted' }];
  expect(mergeRows({ serverDrafts, localDrafts: [newerDraft] })).toEqual([]);
});

test('does not list the correction of a returned application', () => {
  const localDrafts = [{ ...newerDraft, state: 'Returned' }];
  expect(mergeRows({ localDrafts })).toEqual([]);
});

test('applies an edited type to a local draft', () => {
  const draft = applyCurrentType(olderDraft, [buildDocumentType({ fee: 0 })]);
  expect(draft.documentType.fee).toBe(0);
});

test('marks the type of a local draft inactive when the catalogue lacks it', () => {
  expect(applyCurrentType(olderDraft, []).documentType).toEqual(
    buildDocumentType({ active: false }),
  );
});
