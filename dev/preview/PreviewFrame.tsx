import type { Adapters } from '@mastrino/mobile/src/adapters';
import { App } from '@mastrino/mobile/src/App';
import { AdaptersContext } from '@mastrino/mobile/src/hooks/useAdapters';
import { memo, useEffect, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ControlPanel } from './ControlPanel';
import { PANEL_BACKGROUND } from './PanelControls';
import { updateSwitches } from './serverControl';
import { SignInShortcuts } from './TestLoginButtons';

const MIN_FRAMED_WIDTH = 800;

/** Expo Router remounts every screen when its root renders again, as it would when the panel opens. */
const MemoizedApp = memo(App);

/** A wide window shows the app in a phone-sized frame beside the panel; a narrow one hides the panel behind a tab. */
export function PreviewFrame({ adapters, children }: { adapters: Adapters; children?: ReactNode }) {
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WIDTH;
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  useEffect(() => {
    updateSwitches({}).catch(console.warn);
  }, []);

  return (
    <AdaptersContext value={adapters}>
      <View style={[styles.fill, isFramed && styles.desktop]}>
        <View style={isFramed ? styles.phone : styles.fill}>
          <MemoizedApp adapters={adapters} />
          {children}
        </View>
        {(isFramed || isDrawerOpen) && (
          <View style={isFramed ? styles.sidePanel : styles.drawer}>
            <ControlPanel />
          </View>
        )}
        {!isFramed && (
          <View testID="preview-controls" style={[StyleSheet.absoluteFill, styles.overlay]}>
            {!isDrawerOpen && <SignInShortcuts />}
            <Pressable
              role="button"
              aria-label="Preview panel"
              onPress={() => setIsDrawerOpen(!isDrawerOpen)}
              style={styles.tab}
            />
          </View>
        )}
      </View>
    </AdaptersContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  desktop: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    padding: 16,
    backgroundColor: '#C9D2D5',
  },
  phone: {
    width: 390,
    height: '100%',
    maxHeight: 844,
    borderRadius: 28,
    overflow: 'hidden',
    boxShadow: '0 8px 32px rgba(0, 0, 0, 0.25)',
  },
  sidePanel: {
    width: 320,
    height: '100%',
    maxHeight: 844,
    borderRadius: 16,
    backgroundColor: PANEL_BACKGROUND,
  },
  drawer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    width: 300,
    paddingTop: 40,
    backgroundColor: PANEL_BACKGROUND,
  },
  overlay: { pointerEvents: 'box-none' },
  tab: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 10,
    height: 56,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#7C8B90',
  },
});
