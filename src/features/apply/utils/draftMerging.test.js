import { buildDraft } from '../../../../testkit/draftFactories';
import { buildDocumentType } from '../../../../testkit/factories';
import {
  applyCurrentType,
  mergeDraft,
  mergeDraftRows,
  summarizeDraft,
} from './draftMerging';

const older = buildDraft({ reason: 'new', updatedAt: '2027-01-08T03:00:00Z' });
const newer = buildDraft({
  reason: 'lost',
  updatedAt: '2027-01-08T03:00:00.001Z',
});

function mergeRows({ onServer = [], localDrafts = [], deletedIds = [] }) {
  const serverRows = onServer.map(summarizeDraft);
  return mergeDraftRows({ serverRows, localDrafts, deletedIds });
}

describe.each([
  ['local', older, newer],
  ['server', newer, older],
])('when the %s copy is newer', (_side, application, localDraft) => {
  test('mergeDraft returns its content', () => {
    expect(mergeDraft(application, localDraft).reason).toBe('lost');
  });

  test('mergeDraftRows lists it once', () => {
    expect(
      mergeRows({ onServer: [application], localDrafts: [localDraft] }),
    ).toMatchObject([{ reason: 'lost' }]);
  });
});

test('lists the most recently edited draft first', () => {
  const rows = mergeRows({
    onServer: [older],
    localDrafts: [{ ...newer, id: 'local-draft' }],
  });
  expect(rows.map(row => row.id)).toEqual(['local-draft', older.id]);
});

test('hides a draft whose deletion is queued', () => {
  expect(mergeRows({ onServer: [older], deletedIds: [older.id] })).toEqual([]);
});

test('hides the local edit of a draft that another device submitted', () => {
  const onServer = [{ ...older, state: 'Submitted' }];
  expect(mergeRows({ onServer, localDrafts: [newer] })).toEqual([]);
});

test('does not list the correction of a returned application', () => {
  const localDrafts = [{ ...newer, state: 'Returned' }];
  expect(mergeRows({ localDrafts })).toEqual([]);
});

test('applies an edited type to a local draft', () => {
  const draft = applyCurrentType(older, [buildDocumentType({ fee: 0 })]);
  expect(draft.documentType.fee).toBe(0);
});

test('marks the type of a local draft inactive when the catalogue lacks it', () => {
  expect(applyCurrentType(older, []).documentType).toEqual(
    buildDocumentType({ active: false }),
  );
});
