import { useSessionManager } from '@mastrino/mobile/src/hooks/useSessionManager';
import { useState } from 'react';
import { useStore } from 'zustand';
import { PanelButton, PanelSection, PanelSwitch, PanelText } from './PanelControls';
import { controlClient, switchStore, updateSwitches } from './serverControl';

const SLOW_DELAY_MS = 3000;

export function ServerControls() {
  const { isOffline, isRefusing, delayMs } = useStore(switchStore);
  const session = useStore(useSessionManager().store);
  const [mailText, setMailText] = useState<string>();

  async function showLatestMail() {
    const { data } = await controlClient.get<{ messages: { text: string }[] }>('/mailbox');
    setMailText(data.messages.at(0)?.text ?? 'No mail has been sent.');
  }

  return (
    <PanelSection title="Server">
      <PanelSwitch
        label="No network"
        value={isOffline}
        onChange={(value) => updateSwitches({ isOffline: value })}
      />
      <PanelSwitch
        label="Delay by 3 s"
        value={delayMs > 0}
        onChange={(value) => updateSwitches({ delayMs: value ? SLOW_DELAY_MS : 0 })}
      />
      <PanelSwitch
        label="Refuse requests"
        value={isRefusing}
        onChange={(value) => updateSwitches({ isRefusing: value })}
      />
      {session.status === 'signedIn' && (
        <PanelButton
          label="Expire the session"
          onPress={async () => {
            await controlClient.delete(`/accounts/${session.account.session.userId}/sessions`);
            await session.account.sync.syncNow();
          }}
        />
      )}
      <PanelButton label="Show the latest mail" onPress={showLatestMail} />
      {mailText !== undefined && <PanelText>{mailText}</PanelText>}
    </PanelSection>
  );
}
