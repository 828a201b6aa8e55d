import { createFakeAdapters } from '../../testkit/fakeAdapters';
import { restoreApp } from '../store/authThunks';
import { selectClockOffset } from '../store/slices/clockSlice';
import { createRuntime } from './createRuntime';

const ONE_HOUR_MS = 3_600_000;

function createRuntimeWithServerOffset(offsetMs) {
  const httpAdapter = async () => ({
    status: 204,
    headers: { date: new Date(Date.now() + offsetMs).toUTCString() },
  });
  return createRuntime({
    apiUrl: 'https://lontar.example',
    adapters: createFakeAdapters({ httpAdapter }),
  });
}

test.each([ONE_HOUR_MS, -ONE_HOUR_MS])(
  'reads a clock offset of %i ms from the Date header',
  async offsetMs => {
    const { api, store } = createRuntimeWithServerOffset(offsetMs);

    await api.sendAnonymously({ url: '/health' });

    expect(selectClockOffset(store.getState())).toBe(offsetMs);
  },
);

test('ignores a clock offset within the resolution of the Date header', async () => {
  const { api, store } = createRuntimeWithServerOffset(-1000);

  await api.sendAnonymously({ url: '/health' });

  expect(selectClockOffset(store.getState())).toBe(0);
});

test('restores the clock offset after a restart, before any response', async () => {
  const { api } = createRuntimeWithServerOffset(ONE_HOUR_MS);
  await api.sendAnonymously({ url: '/health' });
  const { store } = createRuntimeWithServerOffset(0);

  await store.dispatch(restoreApp());

  expect(selectClockOffset(store.getState())).toBe(ONE_HOUR_MS);
});
