import { View } from 'react-native';

export function PdfViewer({ url, style, onLoad }) {
  return (
    <View style={style}>
      <iframe
        title="PDF"
        src={`${url}#toolbar=0&view=FitH`}
        style={{ flex: 1, border: 0 }}
        onLoad={onLoad}
      />
    </View>
  );
}
