import type { SpeechAdapters } from '@mastrino/mobile/src/adapters/speech';
import { FakeSpeechRecognizer } from './FakeSpeechRecognizer';

export function createFakeSpeechAdapters() {
  return { speechRecognizer: new FakeSpeechRecognizer() } satisfies SpeechAdapters;
}
