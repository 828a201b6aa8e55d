import Pdf from 'react-native-pdf';

export function PdfViewer({ url, style, onError }) {
  // The library skips certificate verification unless trustAllCerts is false.
  return (
    <Pdf
      source={{ uri: url, cache: false }}
      trustAllCerts={false}
      style={style}
      onError={onError}
    />
  );
}
