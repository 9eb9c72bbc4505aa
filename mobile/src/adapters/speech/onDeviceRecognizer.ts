import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Linking, Platform } from 'react-native';
import type { SupportedLanguage } from '../../i18n/languages';
import { findOnDeviceLocale } from './onDeviceLocale';
import type {
  SpeechAccess,
  SpeechFailure,
  SpeechListener,
  SpeechRecognizer,
  SpeechSession,
} from './speechRecognizer';

/** Android keeps recording after `stop` until its recognizer delivers one more result. */
const STOP_TIMEOUT_MS = 1500;

const FAILURE_BY_ERROR_CODE: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechFailure>> = {
  'not-allowed': 'denied',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable',
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
};

async function requestAccess(language: SupportedLanguage): Promise<SpeechAccess> {
  // Android rejects when its recognition service cannot list its languages.
  const locale = await findOnDeviceLocale(language).catch(() => undefined);
  if (!locale) return { failure: 'unavailable' };
  // iOS's speech recognition permission covers Apple's servers, so the app never asks for it.
  const { granted } = await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync();
  return granted ? { locale } : { failure: 'denied' };
}

/** The library leaves the iOS audio session active, which keeps other apps' music paused. */
function deactivateAudioSessionOnEnd(): void {
  const subscription = ExpoSpeechRecognitionModule.addListener('end', () => {
    subscription.remove();
    try {
      ExpoSpeechRecognitionModule.setAudioSessionActiveIOS(false, {
        notifyOthersOnDeactivation: true,
      });
    } catch {
      // iOS throws while audio is in use. The transcript is not affected.
    }
  });
}

function startSession(locale: string, listener: SpeechListener): SpeechSession {
  let finalTranscript = '';
  let hasResult = false;
  let isActive = true;
  let stopTimer: ReturnType<typeof setTimeout> | undefined;

  const subscriptions = [
    // Each pause ends with a final result, and the next result starts after it.
    ExpoSpeechRecognitionModule.addListener('result', ({ results, isFinal }) => {
      const words = results[0]?.transcript.trim();
      if (!words) return;
      hasResult = true;
      const transcript = `${finalTranscript} ${words}`.trimStart();
      if (isFinal) finalTranscript = transcript;
      listener.onTranscript(transcript);
    }),
    ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
      const failure = FAILURE_BY_ERROR_CODE[error] ?? 'interrupted';
      // Stopping during a pause, and silence after the last word, are also reported as errors.
      const isNormalEnd = stopTimer !== undefined || (hasResult && failure === 'noSpeech');
      endSession(isNormalEnd ? undefined : failure);
    }),
    ExpoSpeechRecognitionModule.addListener('end', () => endSession()),
  ];

  function abortSession() {
    if (!isActive) return;
    isActive = false;
    clearTimeout(stopTimer);
    for (const subscription of subscriptions) subscription.remove();
    ExpoSpeechRecognitionModule.abort();
  }

  function endSession(failure?: SpeechFailure) {
    abortSession();
    listener.onEnd(failure);
  }

  function stopSession() {
    if (!isActive || stopTimer) return;
    stopTimer = setTimeout(() => endSession(), STOP_TIMEOUT_MS);
    ExpoSpeechRecognitionModule.stop();
  }

  if (Platform.OS === 'ios') deactivateAudioSessionOnEnd();
  ExpoSpeechRecognitionModule.start({
    lang: locale,
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    maxAlternatives: 1,
    iosTaskHint: 'dictation',
  });
  return { stop: stopSession, abort: abortSession };
}

export const onDeviceRecognizer: SpeechRecognizer = {
  requestAccess,
  startSession,
  openSettings: () => Linking.openSettings(),
};
