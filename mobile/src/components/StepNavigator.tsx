import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconAction } from './IconAction';

interface StepNavigatorProps {
  previousLabel: string;
  nextLabel: string;
  onStep: (step: -1 | 1) => void;
  children: ReactNode;
}

/** Previous and next arrows around a value. */
export function StepNavigator({ previousLabel, nextLabel, onStep, children }: StepNavigatorProps) {
  return (
    <View style={styles.row}>
      <IconAction icon={ChevronLeft} label={previousLabel} onPress={() => onStep(-1)} />
      {children}
      <IconAction icon={ChevronRight} label={nextLabel} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
