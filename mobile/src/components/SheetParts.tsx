// The library's handle and background announce themselves to screen readers as sliders, in English.
import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { RADIUS, SPACING, useColors } from '../theme';

/** Unlike the library's backdrop, it reports a press without closing the sheet. */
export function SheetBackdrop({
  animatedIndex,
  onPress,
}: BottomSheetBackdropProps & { onPress: () => void }) {
  const colors = useColors();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.value, [-1, 0], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, fadeStyle]}
    >
      <Pressable accessible={false} onPress={onPress} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

/** Keeps VoiceOver off the screen behind the sheet, which is a sibling of this view. */
export function SheetContainer({ children }: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const colors = useColors();
  return <View style={[style, styles.background, { backgroundColor: colors.overlay }]} />;
}

export function SheetHandle() {
  const colors = useColors();
  return <View style={[styles.handle, { backgroundColor: colors.outlineVariant }]} />;
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  background: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 10,
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
