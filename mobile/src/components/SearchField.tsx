import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING, useColors } from '../theme';
import { IconAction } from './IconAction';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
  autoFocus?: boolean;
}

/** The search field above a list. */
export function SearchField({ label, query, onChangeQuery, autoFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <TextField
      label={label}
      value={query}
      onChangeText={onChangeQuery}
      autoFocus={autoFocus}
      autoCorrect={false}
      enterKeyHint="search"
      style={styles.field}
      suffix={
        query === '' ? (
          <View style={styles.icon}>
            <Search size={20} color={colors.onSurface} />
          </View>
        ) : (
          <IconAction
            icon={X}
            color="onSurface"
            label={t('common.clearSearch')}
            onPress={() => onChangeQuery('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
  icon: { paddingHorizontal: 14 },
});
