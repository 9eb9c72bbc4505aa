export type SpeechAdapters = Record<never, never>;

export function createSpeechAdapters(): SpeechAdapters {
  return {};
}
