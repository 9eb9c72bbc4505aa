import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { SpeechFailure, SpeechSession } from '../../adapters/speech/speechRecognizer';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';

export type Dictation = ReturnType<typeof useDictation>;

/** Appends the transcript to `text`. `setText` must keep its identity. */
export function useDictation(text: string, setText: (text: string) => void) {
  const { speechRecognizer, foregroundMonitor } = useAdapters();
  const { language } = useFormatters();
  const [listeningLocale, setListeningLocale] = useState<string>();
  const [failure, setFailure] = useState<SpeechFailure>();
  const sessionRef = useRef<SpeechSession>(undefined);
  const getTextPrefix = useEffectEvent(() => (/\S$/.test(text) ? `${text} ` : text));

  useEffect(() => {
    if (!listeningLocale) return;
    const prefix = getTextPrefix();
    const session = speechRecognizer.startSession(listeningLocale, {
      onTranscript: (transcript) => setText(prefix + transcript),
      onEnd(sessionFailure) {
        setListeningLocale(undefined);
        setFailure(sessionFailure);
      },
    });
    sessionRef.current = session;
    // Subscribed only now, because the permission dialog also takes the app out of the foreground.
    const unsubscribe = foregroundMonitor.subscribe((isForeground) => {
      if (isForeground) return;
      session.abort();
      setListeningLocale(undefined);
    });
    return () => {
      unsubscribe();
      session.abort();
    };
  }, [listeningLocale, speechRecognizer, foregroundMonitor, setText]);

  const accessRequest = useAsyncAction(async () => {
    setFailure(undefined);
    Keyboard.dismiss();
    const access = await speechRecognizer.requestAccess(language);
    if ('failure' in access) setFailure(access.failure);
    else setListeningLocale(access.locale);
  });
  const settingsRequest = useAsyncAction(speechRecognizer.openSettings);

  return {
    isListening: listeningLocale !== undefined,
    failure,
    startListening: accessRequest.run,
    stopListening: () => sessionRef.current?.stop(),
    openSettings: settingsRequest.run,
    /** Typing ends the session, whose next result would overwrite the edit. */
    typeText: (typedText: string) => {
      setListeningLocale(undefined);
      setText(typedText);
    },
  };
}
