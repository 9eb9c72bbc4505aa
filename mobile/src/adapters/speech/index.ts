import { onDeviceRecognizer } from './onDeviceRecognizer';
import type { SpeechRecognizer } from './speechRecognizer';

export interface SpeechAdapters {
  speechRecognizer: SpeechRecognizer;
}

export function createSpeechAdapters(): SpeechAdapters {
  return { speechRecognizer: onDeviceRecognizer };
}
