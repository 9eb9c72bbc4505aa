import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { BackHandler } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { i18n } from '../i18n';
import { requestConfirmation } from '../stores/confirmationStore';
import { LIGHT_THEME } from '../theme';
import { ConfirmationDialog } from './ConfirmationDialog';

async function showDialog(isDismissable?: boolean) {
  jest.useFakeTimers();
  const onResult = jest.fn();
  render(
    <PaperProvider theme={LIGHT_THEME}>
      <I18nextProvider i18n={i18n}>
        <ConfirmationDialog />
      </I18nextProvider>
    </PaperProvider>,
  );
  const confirmation = { title: 'Title', message: 'Message', confirmLabel: 'Yes', isDismissable };
  await act(async () => void requestConfirmation(confirmation).then(onResult));
  return onResult;
}

it('stays open on the hardware Back button when isDismissable is false', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await showDialog(false);
  await act(async () => expect(addEventListener.mock.lastCall?.[1]()).toBe(true));
  expect(screen.getByText('Title')).toBeOnTheScreen();
});

it('resolves with false when it is unmounted', async () => {
  const onResult = await showDialog();
  await act(async () => screen.unmount());
  expect(onResult).toHaveBeenCalledWith(false);
});
