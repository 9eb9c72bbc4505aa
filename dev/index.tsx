import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform, Text } from 'react-native';

// Each entry is loaded on demand, since native modules throw when a browser imports them.
const Entry = lazy(() =>
  Platform.OS === 'web' ? import('./preview/BrowserEntry') : import('./preview/PhoneEntry'),
);

registerRootComponent(() => (
  <Suspense
    fallback={
      <Text style={{ margin: 'auto' }}>Loading. The first build takes a minute or two.</Text>
    }
  >
    <Entry />
  </Suspense>
));
