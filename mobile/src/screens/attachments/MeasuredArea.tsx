import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '../../adapters/attachments/imageCodec';

/**
 * Fills the free space of a screen and passes its size, which is zero until measured, to
 * `children`.
 */
export function MeasuredArea({ children }: { children: (size: Size) => ReactNode }) {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      style={styles.area}
    >
      {children(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
});
