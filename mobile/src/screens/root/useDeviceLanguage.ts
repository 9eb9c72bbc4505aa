import { useLayoutEffect } from 'react';
import { useAdapters } from '../../hooks/useAdapters';
import { i18n } from '../../i18n';
import { selectLanguage } from '../../i18n/languages';

/** Follows the phone's language, which Android can change without restarting the app. */
export function useDeviceLanguage(): void {
  const { getLanguageCodes, foregroundMonitor } = useAdapters();
  useLayoutEffect(() => {
    function applyLanguage() {
      const language = selectLanguage(getLanguageCodes());
      if (language !== i18n.language) void i18n.changeLanguage(language);
    }
    applyLanguage();
    return foregroundMonitor.subscribe(applyLanguage);
  }, [getLanguageCodes, foregroundMonitor]);
}
