import { FakeSpeechRecognizer } from './FakeSpeechRecognizer';

/** The browser's own recognition is a hosted service, so the preview doesn't use it. */
export const previewSpeechRecognizer = new FakeSpeechRecognizer();
