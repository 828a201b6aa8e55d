import { registerRootComponent } from 'expo';
import { lazy } from 'react';

const DevRoot = lazy(() =>
  process.env.EXPO_OS === 'web'
    ? import('./browser/BrowserRoot')
    : import('./phone/PhoneRoot'),
);

registerRootComponent(() => <DevRoot />);
