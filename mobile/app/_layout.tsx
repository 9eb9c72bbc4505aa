export { RecoveryScreen as ErrorBoundary } from '../src/screens/root/RecoveryScreen';
export { RootLayout as default } from '../src/screens/root/RootLayout';

/** Puts Home beneath a screen that is opened by a link, so that Back always has a target. */
export const unstable_settings = { anchor: 'index' };
