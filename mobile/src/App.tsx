import { ExpoRoot } from 'expo-router';
import type { Adapters } from './adapters';
import { AdaptersContext } from './hooks/useAdapters';

const routes = require.context('../app');

export function App({ adapters }: { adapters: Adapters }) {
  return (
    <AdaptersContext value={adapters}>
      <ExpoRoot context={routes} />
    </AdaptersContext>
  );
}
