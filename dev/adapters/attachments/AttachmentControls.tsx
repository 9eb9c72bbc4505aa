import { useStore } from 'zustand';
import { PanelSection, PanelSwitch } from '../../preview/PanelControls';
import { attachmentSwitchStore } from './attachmentSwitchStore';

export function AttachmentControls() {
  const { isCameraDenied, isCameraBroken, isDiskFull } = useStore(attachmentSwitchStore);
  return (
    <PanelSection title="Camera and files">
      <PanelSwitch
        label="Camera permission denied"
        value={isCameraDenied}
        onChange={(value) => attachmentSwitchStore.setState({ isCameraDenied: value })}
      />
      <PanelSwitch
        label="Camera fails to start"
        value={isCameraBroken}
        onChange={(value) => attachmentSwitchStore.setState({ isCameraBroken: value })}
      />
      <PanelSwitch
        label="Disk is full"
        value={isDiskFull}
        onChange={(value) => attachmentSwitchStore.setState({ isDiskFull: value })}
      />
    </PanelSection>
  );
}
