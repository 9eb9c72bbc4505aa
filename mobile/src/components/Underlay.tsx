import { View, type ViewProps } from 'react-native';

/**
 * Content that a sheet or a dialog can cover, and that screen readers must then skip. Android has no
 * `accessibilityViewIsModal`.
 */
export function Underlay({ isCovered, ...viewProps }: ViewProps & { isCovered: boolean }) {
  return (
    <View
      // A flattened view would move its native children whenever `isCovered` changes.
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      accessibilityElementsHidden={isCovered}
      {...viewProps}
    />
  );
}
