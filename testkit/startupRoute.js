import { isFinished } from '../src/features/applications/utils/stages';
import { buildProblem, isResponseBody } from './fakeServer';

export const CHANGE_CURSOR = 'cursor-1';
const MAX_DETAIL_COUNT = 5;

/**
 * Answers "GET /startup" from the separate routes, as the server does from their services.
 * It fails when one of them fails or stays in flight, and the app then calls them itself.
 */
export function buildStartupResponse(_request, callRoute) {
  const profile = callRoute('GET /me');
  const commonParts = {
    profile,
    office: callRoute('GET /office'),
    documentTypes: callRoute('GET /document-types'),
  };
  const roleParts =
    profile?.role === 'resident'
      ? { home: buildHomeData(callRoute) }
      : { queue: callRoute('GET /queue', { segment: 'review' }) };
  return combineParts({
    changeCursor: CHANGE_CURSOR,
    ...commonParts,
    ...roleParts,
  });
}

function buildHomeData(callRoute) {
  const applications = callRoute('GET /applications', { state: [] });
  return combineParts({
    applications,
    applicationDetails: (applications.items ?? [])
      .filter(row => !isFinished(row))
      .slice(0, MAX_DETAIL_COUNT)
      .map(({ id }) => callRoute(`GET /applications/${id}`)),
    notifications: callRoute('GET /notifications', {}),
  });
}

function combineParts(parts) {
  return Object.values(parts).flat().every(isResponseBody)
    ? parts
    : buildProblem(503, 'service_unavailable');
}
