import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Typography } from '../../components/Typography';
import { useFormatters } from '../../hooks/useFormatters';
import { isApplicable, isApplied } from '../../services/voice/voiceChange';
import { COMPACT_FONT_SCALE, SPACING } from '../../theme';
import type { VoiceEntryController } from './useVoiceEntry';

/** The two buttons wrap below a total that is too long to stand beside them. */
export function VoiceFooter({ voiceEntry }: { voiceEntry: VoiceEntryController }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { changes, totals } = voiceEntry.preview;
  const unresolvedCount = changes.filter(
    (change) => change.isChecked && !isApplicable(change),
  ).length;
  return (
    <>
      {unresolvedCount > 0 && (
        <Typography
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          color="tertiary"
          weight="medium"
          aria-live="polite"
        >
          {t('voice.unresolvedCount', { count: unresolvedCount })}
        </Typography>
      )}
      <View style={styles.row}>
        <View accessible style={styles.fill}>
          <Typography variant="bodySmall" color="onSurfaceVariant" isCompact>
            {t('voice.newTotal')}
          </Typography>
          <Typography variant="headlineSmall" isCompact testID="voice-total">
            {formatMoney(totals.total)}
          </Typography>
        </View>
        <View style={[styles.row, styles.fill]}>
          <ActionButton
            variant="tonal"
            label={t('common.discard')}
            onPress={voiceEntry.discardChanges}
            style={styles.fill}
          />
          <ActionButton
            label={t('voice.apply')}
            isDisabled={!changes.some(isApplied)}
            onPress={voiceEntry.applyChanges}
            style={styles.fill}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  fill: { flexGrow: 1 },
});
