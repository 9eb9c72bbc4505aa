import { join } from 'node:path';
import { createFakeAdapters, type FakeAdapters } from '@mastrino/dev/adapters/fakeAdapters';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AdaptersContext } from '../hooks/useAdapters';
import { getSessionManager } from '../hooks/useSessionManager';
import { createSessionRepository } from '../repositories/sessionRepository';
import type { Account } from '../services/account/openAccount';
import { homeMonthStore } from '../stores/homeMonthStore';
import { listChanges, type RecordsByEntity } from './testDatabase';

/** The time at the start of every screen test, on the date of `buildJob()`. */
export const TEST_NOW = new Date(2027, 0, 8, 9, 30).getTime();

interface RenderOptions {
  /** The account's records in the cloud, which the first sync brings in. */
  records?: RecordsByEntity;
  isSignedIn?: boolean;
  /** Prepares the adapters before the app starts. */
  configureAdapters?: (adapters: FakeAdapters) => void;
}

/** Lets promises, and the timers due within `durationMs`, run. */
export function advanceTime(durationMs = 0): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function startApp(adapters: FakeAdapters) {
  homeMonthStore.setState({}, true);
  renderRouter(join(__dirname, '../../app'), {
    wrapper: ({ children }) => <AdaptersContext value={adapters}>{children}</AdaptersContext>,
  });
  await advanceTime();
  const sessionManager = getSessionManager(adapters);

  return {
    adapters,
    getAccount: () => (sessionManager.store.getState() as { account: Account }).account,
    /** Kills the app and starts it again on the same storage. */
    async restartApp() {
      screen.unmount();
      await sessionManager.closeAccount();
      return startApp({ ...adapters });
    },
  };
}

/** Starts the whole app with fake adapters and fake timers. */
export async function renderApp({
  records = {},
  isSignedIn = true,
  configureAdapters,
}: RenderOptions = {}) {
  jest.useFakeTimers({ now: TEST_NOW });
  const adapters = createFakeAdapters();
  adapters.apiClient.remoteChanges.push(...listChanges(records));
  configureAdapters?.(adapters);
  if (isSignedIn)
    await createSessionRepository(adapters).writeSession({
      ...adapters.apiClient.session,
      email: 'user@example.com',
    });
  return startApp(adapters);
}

/** The last element with this accessibility label or, failing that, text. */
function getElement(label: string | RegExp) {
  return screen.queryAllByLabelText(label).at(-1) ?? screen.getAllByText(label).at(-1);
}

/** Presses each element in turn. */
export async function pressElements(...labels: (string | RegExp)[]): Promise<void> {
  for (const label of labels) {
    fireEvent.press(getElement(label));
    await advanceTime();
  }
}

/** Presses an element twice before the app can render. */
export async function doublePressElement(label: string): Promise<void> {
  const element = getElement(label);
  act(() => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
  await advanceTime();
}

export function getField(label: string) {
  return screen.getAllByLabelText(label).at(-1);
}

export async function fillFields(textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(getField(label), text);
    await advanceTime();
  }
}
