import { act, screen } from '@testing-library/react-native';
import { createFakeQrScanner } from './fakeAdapters';
import { buildProblem } from './fakeServer';
import { renderAsOfficer } from './renderAsOfficer';
import { buildStaffApplication } from './staffFactories';

export const LOOKUP_ROUTE = 'POST /pickup-codes/lookup';
export const COLLECT_ROUTE = 'POST /applications/application-1/collect';

export const usedCodeProblem = buildProblem(409, 'pickup_code_used', {
  params: {
    applicationId: 'application-1',
    collectedAt: '2027-01-07T12:00:00Z',
    officerName: 'Rina Wijaya',
  },
});

export function renderHandover(routes, permission) {
  return renderAsOfficer({
    route: ['Tabs', { screen: 'Handover' }],
    adapters: { qrScanner: createFakeQrScanner(permission) },
    routes: {
      [LOOKUP_ROUTE]: buildStaffApplication('ReadyForPickup'),
      [COLLECT_ROUTE]: ({ body: { collectedBy } }) =>
        buildStaffApplication('Collected', { collectedBy }),
      ...routes,
    },
  });
}

export async function scanPayload(payload = 'LONTAR:PICKUP:7KQ4M9XD') {
  const scanner = await screen.findByTestId('qr-scanner');
  await act(async () => scanner.props.onScan(payload));
}
