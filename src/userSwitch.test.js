import { act, screen } from '@testing-library/react-native';
import { buildApplicationRoutes } from '../testkit/applications';
import { buildApplication } from '../testkit/factories';
import { PENDING_RESPONSE } from '../testkit/fakeServer';
import { renderApp, waitForCacheWrite } from '../testkit/renderApp';
import { signInAs } from '../testkit/signInAs';
import { expireSignIn, signOut } from './store/authThunks';

test.each([
  ['a sign-out', signOut],
  ['a forced sign-out', expireSignIn],
])(
  'shows the next user no cached application after %s',
  async (_description, endSignIn) => {
    const app = await renderApp({
      routes: buildApplicationRoutes([buildApplication()]),
    });
    await screen.findByText('KTP-27-00418');
    await waitForCacheWrite();
    await act(() => app.runtime.store.dispatch(endSignIn()));
    app.server.setRoutes({ 'GET /applications': PENDING_RESPONSE });

    await act(() => signInAs(app, 'resident-2'));

    await screen.findByRole('tab', { name: 'Home' });
    expect(screen.queryByText('KTP-27-00418')).toBeNull();
  },
);
