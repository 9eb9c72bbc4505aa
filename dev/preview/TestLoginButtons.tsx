import { showErrorToast } from '@mastrino/mobile/src/components/Toasts';
import { useSessionManager } from '@mastrino/mobile/src/hooks/useSessionManager';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { TEST_LOGINS } from '../demo/testLogins';
import { PanelButton } from './PanelControls';

export function TestLoginButtons() {
  const sessionManager = useSessionManager();
  return TEST_LOGINS.map(({ label, credentials }) => (
    <PanelButton
      key={label}
      label={label}
      onPress={() => sessionManager.signIn(credentials).catch(showErrorToast)}
    />
  ));
}

/** Puts the test logins above the sign-in screen when the panel is hidden. */
export function SignInShortcuts() {
  const { status } = useStore(useSessionManager().store);
  return (
    status === 'signedOut' && (
      <View style={styles.shortcuts}>
        <TestLoginButtons />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  shortcuts: {
    flexDirection: 'row',
    alignSelf: 'center',
    gap: 8,
    marginTop: Platform.OS === 'web' ? 6 : 60,
  },
});
