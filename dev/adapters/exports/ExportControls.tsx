import { useStore } from 'zustand';
import { PanelChoice, PanelSection, PanelText } from '../../preview/PanelControls';
import { SHARE_PLATFORMS, shareSheetStore } from './shareSheetStore';

export function ExportControls() {
  const platform = useStore(shareSheetStore, (state) => state.platform);
  return (
    <PanelSection title="Share sheet">
      <PanelChoice
        options={SHARE_PLATFORMS}
        value={platform}
        onChange={(value) => shareSheetStore.setState({ platform: value })}
      />
      <PanelText>Only iOS tells the app whether a file was sent.</PanelText>
    </PanelSection>
  );
}
