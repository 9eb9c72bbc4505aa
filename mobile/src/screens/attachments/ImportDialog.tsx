import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { LoadingState } from '../../components/LoadingState';
import { Typography } from '../../components/Typography';

/** Covers the editor, so that the job cannot be saved without the files that are still being added. */
export function ImportDialog({ position, total }: { position: number; total: number }) {
  const { t } = useTranslation();
  return (
    <Portal>
      <Dialog visible dismissable={false}>
        <Dialog.Content style={styles.content}>
          <LoadingState />
          <Typography aria-live="polite" variant="titleMedium">
            {t('attachments.adding', { position, total })}
          </Typography>
        </Dialog.Content>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({ content: { alignItems: 'center', marginTop: 0 } });
