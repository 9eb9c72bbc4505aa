import Wrench from 'lucide-react-native/icons/wrench';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { JobRow } from '../../components/JobRow';
import { Screen } from '../../components/Screen';
import { SearchableList } from '../../components/SearchableList';
import { useFormatters } from '../../hooks/useFormatters';
import { useTable } from '../../hooks/useTables';
import { buildJobSearchIndex, searchJobs } from '../../services/jobs/jobSearch';
import { buildMonthSections } from '../../utils/sections';

export function JobSearchScreen() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const jobTable = useTable('job');
  const clientTable = useTable('client');
  const [query, setQuery] = useState('');
  const searchIndex = useMemo(
    () => buildJobSearchIndex(jobTable, clientTable),
    [jobTable, clientTable],
  );
  const sections = useMemo(
    () => buildMonthSections(searchJobs(searchIndex, query), formatters),
    [searchIndex, query, formatters],
  );

  return (
    <Screen title={t('home.search')}>
      <SearchableList
        searchLabel={t('home.searchLabel')}
        query={query}
        onChangeQuery={setQuery}
        autoFocus
        sections={sections}
        renderItem={(job) => <JobRow job={job} showsClient />}
        emptyState={
          <EmptyState icon={Wrench} title={t('home.noJobsYet')} message={t('home.noJobsYetHint')} />
        }
      />
    </Screen>
  );
}
