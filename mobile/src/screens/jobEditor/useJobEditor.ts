import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { showToast } from '../../components/Toasts';
import { jobFormSchema } from '../../forms/jobForm';
import { useAccount } from '../../hooks/useAccount';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useGoBack } from '../../hooks/useGoBack';
import { useTables } from '../../hooks/useTables';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { deleteJobDraft } from '../../services/jobs/jobDrafts';
import { completeJob, deleteJob, reopenJob } from '../../services/jobs/jobLifecycle';
import { saveJob } from '../../services/jobs/saveJob';
import { confirmDeletion } from '../../stores/confirmationStore';
import { selectHomeMonth } from '../../stores/homeMonthStore';
import { getMonthOfDate } from '../../utils/calendar';
import { useDraftAutosave } from './useDraftAutosave';
import type { InitialEditorState } from './useInitialEditorState';

export type JobEditorController = ReturnType<typeof useJobEditor>;

export function useJobEditor(initialState: InitialEditorState) {
  const { jobId, baseline } = initialState;
  const { t } = useTranslation();
  const { database } = useAccount();
  const { createId } = useAdapters();
  const goBack = useGoBack();
  const status = useTables((tables) => tables.job.get(jobId)?.status ?? 'open');
  const form = useForm({
    resolver: zodResolver(jobFormSchema),
    defaultValues: initialState.values,
    mode: 'onBlur',
  });
  const hasChanges = form.formState.isDirty || initialState.isRestoredDraft;

  const flushDraft = useDraftAutosave(form, initialState);
  const allowLeaving = useUnsavedChangesGuard(hasChanges, () => {
    flushDraft();
    return deleteJobDraft(database, jobId);
  });

  const submission = useAsyncAction((onSaved: () => void | Promise<void>) => {
    // With no field focused, focusing the invalid one always scrolls it into view.
    Keyboard.dismiss();
    flushDraft();
    return form.handleSubmit(async (edited) => {
      await saveJob(database, jobId, { baseline, edited });
      if (edited.date !== baseline?.date) selectHomeMonth(getMonthOfDate(edited.date));
      allowLeaving();
      await onSaved();
    })();
  });

  const deletion = useAsyncAction(async () => {
    if (!(await confirmDeletion(t('jobEditor.deleteTitle'), t('jobEditor.deleteMessage')))) return;
    flushDraft();
    await deleteJob(database, jobId);
    allowLeaving();
    goBack();
  });

  const reopening = useAsyncAction(async () => {
    await reopenJob(database, jobId);
    showToast(t('jobEditor.reopened'));
  });

  function openDuplicate() {
    router.replace({
      pathname: '/jobs/[jobId]',
      params: { jobId: createId(), sourceJobId: jobId },
    });
  }

  async function completeJobAndGoBack() {
    await completeJob(database, jobId);
    goBack();
  }

  return {
    form,
    status,
    hasChanges,
    isNew: !baseline,
    isSaving: submission.isRunning,
    saveJob: () => submission.run(goBack),
    completeJob: () => submission.run(completeJobAndGoBack),
    duplicateJob: () => (hasChanges ? submission.run(openDuplicate) : openDuplicate()),
    reopenJob: reopening.run,
    deleteJob: deletion.run,
  };
}
