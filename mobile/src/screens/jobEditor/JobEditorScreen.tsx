import { useLocalSearchParams } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { describeError } from '../../i18n/describeError';
import type { JobEditRequest } from '../../services/jobs/startJobEdit';
import { JobEditor } from './JobEditor';
import { useEditorSeed } from './useEditorSeed';

export function JobEditorScreen() {
  const { t } = useTranslation();
  const request = useLocalSearchParams<JobEditRequest>();
  const { seed, error } = useEditorSeed(request);

  if (seed) return <JobEditor seed={seed} />;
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
