import { useStore } from 'zustand';
import { PanelChoice, PanelSection } from '../../preview/PanelControls';
import { SPEECH_MODES } from './FakeSpeechRecognizer';
import { previewSpeechRecognizer } from './previewSpeechRecognizer';

export function SpeechControls() {
  const { store } = previewSpeechRecognizer;
  const { mode } = useStore(store);
  return (
    <PanelSection title="Microphone">
      <PanelChoice
        options={SPEECH_MODES}
        value={mode}
        onChange={(newMode) => store.setState({ mode: newMode })}
      />
    </PanelSection>
  );
}
