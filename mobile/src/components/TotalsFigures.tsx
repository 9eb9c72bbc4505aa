import type { Job } from '@mastrino/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useFormatters } from '../hooks/useFormatters';
import { SPACING, type ColorRole } from '../theme';
import { Typography } from './Typography';

interface TotalsFiguresProps {
  totals: Job['totals'];
  caption?: string;
  testID?: string;
}

/** A card's large total above its labour, materials and discounts. */
export function TotalsFigures({ totals, caption, testID }: TotalsFiguresProps) {
  const { t } = useTranslation();
  const { formatMoney, formatDeduction } = useFormatters();
  return (
    <View>
      {caption !== undefined && <Typography color="onSurfaceVariant">{caption}</Typography>}
      <Typography variant="displaySmall" isCompact testID={testID}>
        {formatMoney(totals.total)}
      </Typography>
      <Divider bold style={styles.divider} />
      <View style={styles.parts}>
        <Figure label={t('common.labour')} amount={formatMoney(totals.labour)} />
        <Figure label={t('common.materials')} amount={formatMoney(totals.materials)} />
        <Figure
          label={t('common.discounts')}
          amount={formatDeduction(totals.discount)}
          color="tertiary"
        />
      </View>
    </View>
  );
}

function Figure({ label, amount, color }: { label: string; amount: string; color?: ColorRole }) {
  return (
    <View accessible style={styles.figure}>
      <Typography variant="bodySmall" color="onSurfaceVariant">
        {label}
      </Typography>
      <Typography weight="bold" color={color} style={styles.amount}>
        {amount}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { marginTop: SPACING.xs, marginBottom: SPACING.sm },
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  figure: { flexGrow: 1, minWidth: '28%' },
  amount: { fontSize: 15 },
});
