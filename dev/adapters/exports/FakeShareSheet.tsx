import type { SharedFile } from '@mastrino/mobile/src/adapters/exports/shareSheet';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import {
  PANEL_BACKGROUND,
  PanelButton,
  PanelSection,
  PanelText,
} from '../../preview/PanelControls';
import { closeShareSheet, shareSheetStore } from './shareSheetStore';

function downloadFile({ uri, fileName }: SharedFile): void {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

/** Stands in for the system's share sheet. The browser's downloads are the receiving app. */
export function FakeShareSheet() {
  const { platform, request } = useStore(shareSheetStore);
  if (!request) return null;
  const { file } = request;

  function completeShare() {
    downloadFile(file);
    closeShareSheet('completed');
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View style={styles.sheet}>
        <PanelSection title={`Preview of the ${platform} share sheet`}>
          <PanelText>{file.fileName}</PanelText>
          <PanelButton label="Complete the share (download)" isSelected onPress={completeShare} />
          <PanelButton label="Cancel the share" onPress={() => closeShareSheet('cancelled')} />
        </PanelSection>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'flex-end', backgroundColor: 'rgba(0, 0, 0, 0.5)' },
  sheet: {
    padding: 24,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    backgroundColor: PANEL_BACKGROUND,
  },
});
