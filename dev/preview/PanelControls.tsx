// The panel's own plain controls. It renders outside the app, so it has none of the app's theme.
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, Text, View } from 'react-native';

export const PANEL_BACKGROUND = '#20292C';

export function PanelSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      {children}
    </View>
  );
}

export function PanelText({ children }: { children: ReactNode }) {
  return (
    <Text selectable style={styles.text}>
      {children}
    </Text>
  );
}

export function PanelButton({
  label,
  isSelected,
  onPress,
}: {
  label: string;
  isSelected?: boolean;
  onPress: () => unknown;
}) {
  return (
    <Pressable
      role="button"
      onPress={() => void onPress()}
      style={({ pressed }) => [styles.button, (isSelected || pressed) && styles.selectedButton]}
    >
      <Text style={styles.text}>{label}</Text>
    </Pressable>
  );
}

export function PanelSwitch({
  label,
  value,
  onChange,
}: {
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}) {
  return (
    <View style={styles.switchRow}>
      <Text style={styles.text}>{label}</Text>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={(newValue) => void onChange(newValue)}
      />
    </View>
  );
}

export function PanelChoice<Value extends string>({
  options,
  value,
  onChange,
}: {
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => unknown;
}) {
  return (
    <View style={styles.choices}>
      {options.map((option) => (
        <PanelButton
          key={option}
          label={option}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  title: { color: '#9FB3B9', fontSize: 12, fontWeight: '700', textTransform: 'uppercase' },
  text: { color: '#F0F4F5', fontSize: 14 },
  button: {
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: 8,
    backgroundColor: '#39464A',
  },
  selectedButton: { backgroundColor: '#006878' },
  switchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 28,
  },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
