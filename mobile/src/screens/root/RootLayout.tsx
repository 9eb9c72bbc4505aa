import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useStore } from 'zustand';
import { AccountContext } from '../../hooks/useAccount';
import { useSessionManager } from '../../hooks/useSessionManager';
import { FONT_ASSETS } from '../../theme';
import { RecoveryScreen } from './RecoveryScreen';
import { RootProviders } from './RootProviders';
import { RootStack } from './RootStack';
import { useDeviceLanguage } from './useDeviceLanguage';

// RootProviders hides the splash screen, once there is something to show.
void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const sessionManager = useSessionManager();
  const session = useStore(sessionManager.store);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  useDeviceLanguage();

  if (session.status === 'opening' || (!areFontsLoaded && !fontError)) return null;
  if (session.status === 'failed') {
    return (
      <RecoveryScreen error={session.error} retry={() => sessionManager.openStoredSession()} />
    );
  }

  const account = session.status === 'signedIn' ? session.account : undefined;
  return (
    // The key unmounts every screen, sheet and dialog of an account together with its context.
    <AccountContext key={account?.session.userId} value={account}>
      <RootProviders>
        <RootStack isSignedIn={account !== undefined} />
      </RootProviders>
    </AccountContext>
  );
}
