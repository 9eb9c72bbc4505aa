import type { SpeechAdapters } from '@mastrino/mobile/src/adapters/speech';

export function createFakeSpeechAdapters() {
  return {} satisfies SpeechAdapters;
}
