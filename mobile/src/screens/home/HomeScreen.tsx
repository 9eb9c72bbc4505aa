import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { JobRow } from '../../components/JobRow';
import { Screen } from '../../components/Screen';
import { SectionedList } from '../../components/SectionedList';
import { useOpenNewJob } from '../../hooks/useOpenNewJob';
import { useHasCompletedFirstSync } from '../../hooks/useTables';
import { RestoreProgress } from '../cloud/RestoreProgress';
import { SyncBadge } from '../cloud/SyncBadge';
import { EntitlementBadge } from '../pro/EntitlementBadge';
import { HomeNotices } from './HomeNotices';
import { JobListActions } from './JobListActions';
import { MonthCard } from './MonthCard';
import { NavigationButtons } from './NavigationButtons';
import { useHomeMonth } from './useHomeMonth';

export function HomeScreen() {
  const { t } = useTranslation();
  const { month, jobs, sections } = useHomeMonth();
  const isRestored = useHasCompletedFirstSync();
  const openNewJob = useOpenNewJob();
  return (
    <Screen
      title={t('common.appName')}
      isRoot
      actions={
        <>
          <EntitlementBadge />
          <SyncBadge />
        </>
      }
    >
      <SectionedList
        sections={sections}
        renderItem={(job) => <JobRow job={job} />}
        syncsOnPull
        emptyState={isRestored ? <EmptyState icon={Wrench} title={t('home.empty')} /> : undefined}
        header={
          <>
            <RestoreProgress />
            <HomeNotices />
            <MonthCard month={month} jobs={jobs} />
            <NavigationButtons />
            <JobListActions month={month} />
          </>
        }
      />
      <FloatingButton label={t('common.newJob')} onPress={openNewJob} />
    </Screen>
  );
}
