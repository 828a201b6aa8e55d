import { signInWithCode } from '../src/store/authThunks';
import { buildCredentials, buildProfile } from './factories';

/** Signs in as the resident `uid` without the sign-in screens. Call it inside `act` when the app is rendered. */
export function signInAs({ runtime, server }, uid) {
  server.setRoutes({
    'POST /auth/verify': buildCredentials({ uid }),
    'GET /me': buildProfile({ uid }),
  });
  return runtime.store.dispatch(
    signInWithCode({ identifier: `${uid}@example.com`, code: '482913' }),
  );
}
