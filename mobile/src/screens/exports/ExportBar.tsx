import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { BottomBar } from '../../components/BottomBar';
import { Typography } from '../../components/Typography';
import { FORMAT_ICONS } from './formatIcons';

interface ExportBarProps {
  /** Says what the ZIP holds. */
  hint: string;
  onExportZip: () => void;
  /** Secondary actions. */
  children?: ReactNode;
}

export function ExportBar({ hint, onExportZip, children }: ExportBarProps) {
  const { t } = useTranslation();
  return (
    <BottomBar>
      <Typography variant="bodySmall" color="onSurfaceVariant" style={styles.hint}>
        {hint}
      </Typography>
      <ActionButton icon={FORMAT_ICONS.zip} label={t('exports.exportZip')} onPress={onExportZip} />
      {children}
    </BottomBar>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' } });
