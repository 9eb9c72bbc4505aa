import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { i18n } from '../../i18n';
import { describeError } from '../../i18n/describeError';
import { RootProviders } from './RootProviders';

/** Replaces the whole app after a rendering error, or when its data cannot be opened. */
export function RecoveryScreen({ error, retry }: { error: unknown; retry: () => Promise<void> }) {
  return (
    <RootProviders>
      <Screen title={i18n.t('common.appName')} isRoot>
        <ScrollView>
          <EmptyState
            icon={TriangleAlert}
            tone="error"
            title={describeError(error)}
            message={i18n.t('errors.dataIsKept')}
          >
            <ActionButton label={i18n.t('common.tryAgain')} onPress={() => void retry()} />
          </EmptyState>
        </ScrollView>
      </Screen>
    </RootProviders>
  );
}
