import { StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { LoadingState } from '../../components/LoadingState';
import { Typography } from '../../components/Typography';

/**
 * Covers the editor, so that the job cannot be saved without the files that are still being added.
 */
export function ImportDialog({ message }: { message: string }) {
  return (
    <Portal>
      <Dialog visible dismissable={false}>
        <Dialog.Content style={styles.content}>
          <LoadingState />
          <Typography aria-live="polite" variant="titleMedium">
            {message}
          </Typography>
        </Dialog.Content>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({ content: { alignItems: 'center', marginTop: 0 } });
