import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

// Each entry is loaded on demand, since native modules throw when a browser imports them.
registerRootComponent(
  lazy(() =>
    Platform.OS === 'web' ? import('./preview/BrowserEntry') : import('./preview/PhoneEntry'),
  ),
);
