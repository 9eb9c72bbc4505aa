import type { SupportedLanguage } from '../../i18n/languages';

export type SpeechFailure = 'denied' | 'unavailable' | 'noSpeech' | 'interrupted';

export type SpeechAccess = { locale: string } | { failure: SpeechFailure };

export interface SpeechListener {
  /** Receives the session's whole transcript. Later calls may revise earlier words. */
  onTranscript: (transcript: string) => void;
  onEnd: (failure?: SpeechFailure) => void;
}

export interface SpeechSession {
  /** Closes the microphone, reports the last words and then the end. */
  stop: () => void;
  /** Closes the microphone and reports nothing more. */
  abort: () => void;
}

/** Speech recognition that sends no audio off the phone. */
export interface SpeechRecognizer {
  /** Finds a locale for `language`, then asks for the microphone permission. */
  requestAccess: (language: SupportedLanguage) => Promise<SpeechAccess>;
  startSession: (locale: string, listener: SpeechListener) => SpeechSession;
  openSettings: () => Promise<void>;
}
