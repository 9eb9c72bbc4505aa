import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { describeError } from '../i18n/describeError';
import { RADIUS, SPACING, useColors } from '../theme';
import { Typography } from './Typography';

/** Leaves the header's buttons uncovered. */
const HEADER_CLEARANCE = 60;

function presentToast(type: 'info' | 'error', message: string): void {
  Toast.show({ type, text1: message, visibilityTime: type === 'error' ? 7000 : 3500 });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message: string): void {
  presentToast('info', message);
}

export function showErrorToast(error: unknown): void {
  presentToast('error', describeError(error));
}

function ToastCard({ message, isError }: { message?: string; isError?: boolean }) {
  const colors = useColors();
  const Icon = isError ? CircleAlert : Info;
  const foreground = isError ? 'onError' : 'inverseOnSurface';
  return (
    <View
      style={[styles.card, { backgroundColor: isError ? colors.error : colors.inverseSurface }]}
    >
      <Icon size={20} color={colors[foreground]} />
      <Typography color={foreground} style={styles.message}>
        {message}
      </Typography>
    </View>
  );
}

const TOAST_RENDERERS: ToastConfig = {
  info: ({ text1 }) => <ToastCard message={text1} />,
  error: ({ text1 }) => <ToastCard message={text1} isError />,
};

/** Rendered once, at the root. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_RENDERERS} type="info" topOffset={insets.top + HEADER_CLEARANCE} />;
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    padding: 14,
    borderRadius: RADIUS.field,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)',
  },
  message: { flex: 1 },
});
