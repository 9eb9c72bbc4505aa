import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useHasCompletedFirstSync, useSettings } from '../../hooks/useTables';

/** Tells the user, before exporting, what the documents would lack. */
export function ExportNotices() {
  const { t } = useTranslation();
  const isRestored = useHasCompletedFirstSync();
  const businessName = useSettings().name;

  if (!isRestored) return <Notice tone="warning" message={t('exports.restoreIncomplete')} />;
  if (businessName) return null;
  return (
    <Notice
      message={t('exports.noBusinessName')}
      action={{ label: t('common.add'), onPress: () => router.navigate('/settings/business') }}
    />
  );
}
