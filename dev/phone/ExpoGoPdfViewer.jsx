import { openBrowserAsync } from 'expo-web-browser';
import { Button, Column, Text } from '../../src/components';

export function ExpoGoPdfViewer({ url, style, onLoad }) {
  return (
    <Column align="center" justify="center" style={style} onLayout={onLoad}>
      <Text color="onHeroSecondary">Expo Go has no PDF viewer.</Text>
      <Button
        variant="secondary"
        label="Open in the browser"
        onPress={() => openBrowserAsync(url)}
      />
    </Column>
  );
}
