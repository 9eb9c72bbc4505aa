import { Platform, ScrollView, StyleSheet } from 'react-native';
import { AttachmentControls } from '../adapters/attachments/AttachmentControls';
import { BillingControls } from '../adapters/billing/BillingControls';
import { ExportControls } from '../adapters/exports/ExportControls';
import { SpeechControls } from '../adapters/speech/SpeechControls';
import { PanelSection } from './PanelControls';
import { ServerControls } from './ServerControls';
import { TestLoginButtons } from './TestLoginButtons';

export function ControlPanel() {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <PanelSection title="Test logins">
        <TestLoginButtons />
      </PanelSection>
      <ServerControls />
      <BillingControls />
      {Platform.OS === 'web' && (
        <>
          <AttachmentControls />
          <ExportControls />
          <SpeechControls />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: 20, padding: 20 } });
