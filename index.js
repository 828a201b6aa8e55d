import { registerRootComponent } from 'expo';
import { excludeUploadsFromBackup } from './src/adapters/excludeUploadsFromBackup';
import { nativeAdapters } from './src/adapters/nativeAdapters';
import { PdfViewer } from './src/adapters/PdfViewer';
import { requireHttpsUrl } from './src/api/requireHttpsUrl';
import { App } from './src/App';
import { createRuntime } from './src/runtime/createRuntime';

const runtime = createRuntime({
  apiUrl: requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL),
  adapters: { ...nativeAdapters, PdfViewer },
});

excludeUploadsFromBackup();
registerRootComponent(() => <App runtime={runtime} />);
