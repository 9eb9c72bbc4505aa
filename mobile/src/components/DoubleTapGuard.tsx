import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's double tap timeout, which is also about the length of a screen transition. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Covers its parent briefly after mounting, so that the second tap of a double tap misses a button
 * that has just replaced the tapped one. A new `key` covers it again.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
