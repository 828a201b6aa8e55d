import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import Pdf from 'react-native-pdf';
import { deleteIfExists } from './deleteIfExists';
import { getDownloadDirectory } from './downloads';

const MAX_SCALE = 5;
// The native views report the fitted scale with a rounding error.
const MIN_ZOOMED_SCALE = 1.01;

/** Shows the PDF at `url`, which is a signed URL or a local file. */
export function PdfViewer({ url, style, onLoad, onError, onZoomChange }) {
  const fileUri = useLocalCopy(url, onError);
  const [width, setWidth] = useState(null);

  // The native view fits the page and measures its scale once, so a new width needs a new view.
  return (
    <View
      testID="pdf-container"
      style={style}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {fileUri !== null && width !== null && (
        <Pdf
          key={width}
          source={{ uri: fileUri }}
          maxScale={MAX_SCALE}
          trustAllCerts={false}
          style={style}
          onLoadComplete={onLoad}
          onError={onError}
          onScaleChanged={scale => onZoomChange(scale > MIN_ZOOMED_SCALE)}
        />
      )}
    </View>
  );
}

// Given a URL, react-native-pdf writes a cache file that it never deletes, even with `cache: false`.
function useLocalCopy(url, onError) {
  const isLocal = url.startsWith('file:');
  const [downloadedUri, setDownloadedUri] = useState(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (isLocal) return undefined;
    const controller = new AbortController();
    const directory = getDownloadDirectory();
    const file = new File(directory, `${randomUUID()}.pdf`);

    async function downloadFile() {
      try {
        directory.create({ idempotent: true });
        await File.downloadFileAsync(url, file, { signal: controller.signal });
        setDownloadedUri(file.uri);
      } catch (error) {
        if (!controller.signal.aborted) reportError(error);
      }
    }

    const download = downloadFile();
    return () => {
      controller.abort();
      download.then(() => deleteIfExists(file));
    };
  }, [isLocal, url]);

  return isLocal ? url : downloadedUri;
}
