import { sumJobTotals } from '@mastrino/core';
import { useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { BottomBar } from '../../components/BottomBar';
import { ClientSheet } from '../../components/ClientSheet';
import { EmptyState } from '../../components/EmptyState';
import { FieldMessage } from '../../components/FieldFrame';
import { Screen } from '../../components/Screen';
import { SectionedList } from '../../components/SectionedList';
import { TotalWithAction } from '../../components/TotalWithAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useTables } from '../../hooks/useTables';
import { JOB_GROUP_NAMES } from '../../services/summaries/jobSelection';
import { NotFoundScreen } from '../root/NotFoundScreen';
import { SelectableJobRow } from './SelectableJobRow';
import { SummaryScopeFields } from './SummaryScopeFields';
import { useSummaryForm } from './useSummaryForm';

export function SummaryFormScreen() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { summaryId, clientId } = useLocalSearchParams<{ summaryId?: string; clientId?: string }>();
  const summary = useTables((tables) => tables.summary.get(summaryId ?? ''));
  const form = useSummaryForm(summary, clientId);
  const [isChoosingClient, setIsChoosingClient] = useState(false);
  if (summaryId && !summary) return <NotFoundScreen />;

  const sections = JOB_GROUP_NAMES.map((groupName) => {
    const jobs = form.groups[groupName];
    const areAllSelected = jobs.every((job) => form.selectedJobIds.has(job.id));
    const action = {
      label: t(areAllSelected ? 'summaries.form.removeAll' : 'summaries.form.addAll'),
      onPress: () => form.setJobsSelected(jobs, !areAllSelected),
    };
    // A sent job is billed again only by a tap on that job.
    const hasAction = groupName === 'completed' || (groupName === 'open' && jobs.length > 1);
    return {
      id: groupName,
      title: t(`summaries.form.groups.${groupName}`),
      items: jobs,
      action: hasAction ? action : undefined,
    };
  });

  return (
    <Screen title={t(form.isNew ? 'summaries.new' : 'summaries.changeJobs')}>
      <SectionedList
        header={<SummaryScopeFields form={form} onPressClient={() => setIsChoosingClient(true)} />}
        sections={sections}
        renderItem={(job) => (
          <SelectableJobRow
            job={job}
            conflict={form.conflicts.get(job.id)}
            isSelected={form.selectedJobIds.has(job.id)}
            onChange={(isSelected) => form.setJobsSelected([job], isSelected)}
          />
        )}
        emptyState={
          form.fields.clientId ? (
            <EmptyState
              icon={Wrench}
              title={t('summaries.form.noJobsTitle')}
              message={t('summaries.form.noJobsMessage')}
            />
          ) : (
            <EmptyState
              icon={Users}
              title={t('summaries.form.chooseClientTitle')}
              message={t('summaries.form.chooseClientMessage')}
            />
          )
        }
      />
      <BottomBar>
        <FieldMessage error={form.jobsError} />
        <TotalWithAction
          caption={t('common.jobCount', { count: form.selectedJobs.length })}
          amount={formatMoney(sumJobTotals(form.selectedJobs).total)}
        >
          <ActionButton
            icon={Check}
            label={t(form.isNew ? 'summaries.form.create' : 'common.save')}
            isLoading={form.submission.isRunning}
            onPress={form.submission.run}
          />
        </TotalWithAction>
      </BottomBar>
      {isChoosingClient && (
        <ClientSheet
          selectedClientId={form.fields.clientId}
          onSelect={form.selectClient}
          onClose={() => setIsChoosingClient(false)}
        />
      )}
    </Screen>
  );
}
