import { Stack, usePathname } from 'expo-router';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { useColors } from '../../theme';
import { PaywallHost } from '../pro/PaywallHost';

const ACCOUNT_ROUTES = [
  'index',
  'search',
  'jobs/[jobId]',
  'voice',
  'camera',
  'attachment-viewer',
  'clients/index',
  'clients/new',
  'clients/[clientId]/index',
  'clients/[clientId]/edit',
  'clients/[clientId]/export',
  'price-list',
  'summaries/index',
  'summaries/new',
  'summaries/[summaryId]/index',
  'summaries/[summaryId]/edit',
  'monthly-export',
  'archive',
  'cloud',
  'settings/index',
  'settings/business',
];

export function RootStack({ isSignedIn }: { isSignedIn: boolean }) {
  const colors = useColors();
  return (
    <>
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.surface } }}
      >
        <Stack.Protected guard={isSignedIn}>
          {ACCOUNT_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
      <NavigationTapGuard />
      {isSignedIn && <PaywallHost />}
    </>
  );
}

/** Most screens have their main button in the same corner. */
function NavigationTapGuard() {
  return <DoubleTapGuard key={usePathname()} />;
}
