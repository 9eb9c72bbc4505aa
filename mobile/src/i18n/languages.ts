export const LANGUAGES = ['en', 'it'] as const;

export type SupportedLanguage = (typeof LANGUAGES)[number];

/** The first supported language in the phone's order of preference, else English. */
export function selectLanguage(preferredLanguageCodes: readonly string[]): SupportedLanguage {
  const isSupported = (code: string): code is SupportedLanguage =>
    LANGUAGES.some((language) => language === code);
  return preferredLanguageCodes.find(isSupported) ?? 'en';
}

/** Declares a feature's texts. A key that is missing from a translation is a type error. */
export function defineMessages<Messages>(messages: { en: Messages; it: NoInfer<Messages> }) {
  return messages;
}
