import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '../hooks/useGoBack';
import { SPACING, useColors } from '../theme';
import { IconAction } from './IconAction';
import { Typography } from './Typography';

export interface ScreenProps {
  title: string;
  /** Shown at the end of the header. */
  actions?: ReactNode;
  isRoot?: boolean;
  children: ReactNode;
}

/** The frame of every screen: the header, below the status bar, and the background. */
export function Screen({ title, actions, isRoot, children }: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: colors.surface }]}>
      <View style={{ backgroundColor: colors.header, paddingTop: insets.top }}>
        <View style={[styles.header, isRoot && styles.rootHeader]}>
          {!isRoot && <BackButton />}
          <Typography
            role="heading"
            variant={isRoot ? 'headlineSmall' : 'titleLarge'}
            color="primary"
            isCompact
            // The root title is the wordmark, which leaves the room to the badges.
            allowFontScaling={!isRoot}
            style={isRoot ? styles.rootTitle : styles.title}
          >
            {title}
          </Typography>
          {actions}
        </View>
      </View>
      {children}
    </View>
  );
}

function BackButton() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return <IconAction icon={ArrowLeft} label={t('common.back')} onPress={goBack} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 56,
    paddingHorizontal: SPACING.xs,
  },
  rootHeader: { gap: 6, paddingHorizontal: SPACING.lg },
  title: { flex: 1 },
  rootTitle: { flexGrow: 1, flexShrink: 0 },
});
