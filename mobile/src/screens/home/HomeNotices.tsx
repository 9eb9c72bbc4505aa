import { router, useIsFocused } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { useAccount } from '../../hooks/useAccount';
import { useTable } from '../../hooks/useTables';

export function HomeNotices() {
  const { t } = useTranslation();
  const unreadableCount = useStore(
    useAccount().database.store,
    (state) => state.unreadableKeys.length,
  );
  // A draft needs no notice while its editor is open above Home.
  const isFocused = useIsFocused();
  return (
    <>
      {unreadableCount > 0 && (
        <Notice tone="error" message={t('home.unreadableData', { count: unreadableCount })} />
      )}
      {isFocused && <DraftNotices />}
    </>
  );
}

function DraftNotices() {
  const { t } = useTranslation();
  const clientTable = useTable('client');
  return Array.from(useTable('jobDraft'), ([jobId, { values }]) => (
    <Notice
      key={jobId}
      tone="warning"
      icon={Pencil}
      message={t('home.draft', {
        name: values.title.trim() || (clientTable.get(values.clientId)?.name ?? t('common.newJob')),
      })}
      action={{ label: t('home.continueDraft'), onPress: () => router.navigate(`/jobs/${jobId}`) }}
    />
  ));
}
