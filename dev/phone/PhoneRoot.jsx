import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { lazy, Suspense } from 'react';
import { nativeAdapters } from '../../src/adapters/nativeAdapters';
import { createRuntime } from '../../src/runtime/createRuntime';
import { DEV_API_PORT, DevApp } from '../DevApp';
import { ExpoGoPdfViewer } from './ExpoGoPdfViewer';

// Importing react-native-pdf throws in Expo Go, which lacks its native module.
const LazyPdfViewer = lazy(async () => ({
  default: (await import('../../src/adapters/PdfViewer')).PdfViewer,
}));

function NativePdfViewer(props) {
  return (
    <Suspense>
      <LazyPdfViewer {...props} />
    </Suspense>
  );
}

const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
const runtime = createRuntime({
  apiUrl: `http://${hostname}:${DEV_API_PORT}`,
  adapters: {
    ...nativeAdapters,
    PdfViewer: isRunningInExpoGo() ? ExpoGoPdfViewer : NativePdfViewer,
  },
});

export default function PhoneRoot() {
  return <DevApp runtime={runtime} />;
}
