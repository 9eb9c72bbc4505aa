import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dialog, Portal, ProgressBar } from 'react-native-paper';
import { ActionButton } from '../../components/ActionButton';
import { Typography } from '../../components/Typography';
import { RADIUS, SPACING, useColors } from '../../theme';
import type { ActiveExport } from './useDocumentShare';

/** Android's Back cancels the export. A tap on the backdrop does not. */
export function ExportProgressDialog({ activeExport }: { activeExport: ActiveExport | undefined }) {
  const { t } = useTranslation();
  const colors = useColors();
  if (!activeExport) return null;
  const { stage, fraction, cancelExport } = activeExport;

  return (
    <Portal>
      <Dialog
        visible
        dismissable={false}
        dismissableBackButton
        onDismiss={cancelExport}
        style={{ backgroundColor: colors.overlay }}
      >
        <Dialog.Content style={styles.content}>
          <Typography role="heading" aria-live="polite" variant="titleLarge">
            {t(`exports.stage.${stage}`)}
          </Typography>
          <View>
            <ProgressBar
              // A new bar starts empty, where the old one would animate backwards.
              key={`${stage}-${!fraction}`}
              indeterminate={!fraction}
              progress={fraction}
              style={styles.bar}
            />
          </View>
        </Dialog.Content>
        <Dialog.Actions>
          <ActionButton variant="text" label={t('common.cancel')} onPress={cancelExport} />
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, paddingBottom: SPACING.lg },
  bar: { height: 8, borderRadius: RADIUS.pill },
});
