import type { SpeechAdapters } from '@mastrino/mobile/src/adapters/speech';

export function createPreviewSpeechAdapters(): SpeechAdapters {
  return {};
}
