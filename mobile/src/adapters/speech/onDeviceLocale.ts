import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { SupportedLanguage } from '../../i18n/languages';

/**
 * A locale of `language` that the phone recognizes on device. For any other, the library ignores
 * `requiresOnDeviceRecognition` and may send the audio to a server.
 */
export async function findOnDeviceLocale(language: SupportedLanguage): Promise<string | undefined> {
  if (!ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) return undefined;
  const [{ languageTag, regionCode }] = getLocales();
  // Empty before Android 13. On iOS it also lists the locales that need a server.
  const { installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  const locales = installedLocales.filter((locale) => locale.startsWith(`${language}-`));
  const ownLocale = locales.find((locale) => locale === languageTag);
  if (Platform.OS === 'android') return ownLocale ?? locales[0];

  // iOS has confirmed on-device support only for the phone's own language and region.
  return ownLocale === `${language}-${regionCode}` ? ownLocale : undefined;
}
