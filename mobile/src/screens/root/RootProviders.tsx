import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { ToastHost } from '../../components/Toasts';
import { Underlay } from '../../components/Underlay';
import { i18n } from '../../i18n';
import { useHasOpenDialog } from '../../stores/confirmationStore';
import { useHasOpenSheet } from '../../stores/openSheetsStore';
import { DARK_THEME, LIGHT_THEME } from '../../theme';
import { PAPER_SETTINGS } from './paperSettings';

export function RootProviders({ children }: { children: ReactNode }) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const hasOpenDialog = useHasOpenDialog();
  const hasOpenSheet = useHasOpenSheet();

  useEffect(() => SplashScreen.hide(), []);
  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(theme.colors.surface);
  }, [theme]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
            <StatusBar style="auto" />
            <Underlay isCovered={hasOpenDialog} style={StyleSheet.absoluteFill}>
              <BottomSheetModalProvider>
                <Underlay isCovered={hasOpenSheet} style={StyleSheet.absoluteFill}>
                  {children}
                </Underlay>
              </BottomSheetModalProvider>
            </Underlay>
            <ConfirmationDialog />
            <ToastHost />
          </PaperProvider>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
