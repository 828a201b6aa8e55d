import { App } from '../src/App';
import { RootNavigator } from '../src/navigation/RootNavigator';
import { TestLoginBar } from './TestLoginBar';

export const DEV_API_PORT = 8080;

export function DevApp({ runtime, hasTestLogins = true }) {
  return (
    <App runtime={runtime}>
      <RootNavigator documentTitle={{ enabled: false }} />
      {hasTestLogins && <TestLoginBar />}
    </App>
  );
}
