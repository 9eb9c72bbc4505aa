import type {
  SpeechAccess,
  SpeechListener,
  SpeechRecognizer,
  SpeechSession,
} from '@mastrino/mobile/src/adapters/speech/speechRecognizer';
import type { SupportedLanguage } from '@mastrino/mobile/src/i18n/languages';
import { createStore } from 'zustand/vanilla';

export const SPEECH_MODES = ['speaks', 'denied', 'unavailable', 'silent'] as const;
export const WORD_INTERVAL_MS = 250;

export type SpeechMode = (typeof SPEECH_MODES)[number];

const SAMPLE_SENTENCES: Record<string, string> = {
  en: '2 hours rate 35, 10 metres of cable at 2.50 markup 20, discount 5 euros, call back on Monday',
  it: '2 ore tariffa 35, 10 metri cavo a 2,50 ricarico 20, sconto 5 euro, richiamare lunedì',
};

/** Reports a sample sentence word by word, then listens until stopped. It opens no microphone. */
export class FakeSpeechRecognizer implements SpeechRecognizer {
  readonly store = createStore<{ mode: SpeechMode }>(() => ({ mode: 'speaks' }));
  isListening = false;

  readonly requestAccess = (language: SupportedLanguage): Promise<SpeechAccess> => {
    const { mode } = this.store.getState();
    const isRefused = mode === 'denied' || mode === 'unavailable';
    return Promise.resolve(isRefused ? { failure: mode } : { locale: language });
  };

  readonly startSession = (locale: string, listener: SpeechListener): SpeechSession => {
    const words = SAMPLE_SENTENCES[locale]?.split(' ') ?? [];
    let wordCount = 0;
    const abort = () => {
      clearInterval(timer);
      this.isListening = false;
    };
    const endSession: SpeechListener['onEnd'] = (failure) => {
      abort();
      listener.onEnd(failure);
    };
    const timer = setInterval(() => {
      if (this.store.getState().mode === 'silent') endSession('noSpeech');
      else if (wordCount < words.length)
        listener.onTranscript(words.slice(0, ++wordCount).join(' '));
    }, WORD_INTERVAL_MS);
    this.isListening = true;
    return { stop: () => endSession(), abort };
  };

  /** Stands in for a user who grants the permission there. */
  readonly openSettings = () => Promise.resolve(this.store.setState({ mode: 'speaks' }));
}
