import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useColors } from '../theme';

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
