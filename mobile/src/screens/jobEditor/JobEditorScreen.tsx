import { useLocalSearchParams } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { describeError } from '../../i18n/describeError';
import type { JobEditRequest } from '../../services/jobs/startJobEdit';
import { JobEditor } from './JobEditor';
import { useInitialEditorState } from './useInitialEditorState';

export function JobEditorScreen() {
  const { t } = useTranslation();
  const request = useLocalSearchParams<JobEditRequest>();
  const { initialState, error } = useInitialEditorState(request);

  if (initialState) return <JobEditor initialState={initialState} />;
  return (
    <Screen title={t('common.untitledJob')}>
      {error ? (
        <EmptyState icon={TriangleAlert} tone="error" title={describeError(error)} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
