import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createDeviceAdapters } from './src/adapters';
import { App } from './src/App';

// app.config.ts refuses to build without the address.
const adapters = createDeviceAdapters(Constants.expoConfig?.extra?.serverUrl as string);

registerRootComponent(() => <App adapters={adapters} />);
