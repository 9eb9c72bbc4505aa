import { LIMITS } from '@mastrino/core';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Typography } from '../../components/Typography';
import { useValidationMessage } from '../../hooks/useValidationMessage';
import { isApplied, type VoiceChange, type VoiceErrorCode } from '../../services/voice/voiceChange';
import { SPACING, useColors, type ColorRole } from '../../theme';
import type { VoiceEntryController } from './useVoiceEntry';

const ICON_SIZE = 24;

export interface ChangeProps<Change> {
  change: Change;
  voiceEntry: VoiceEntryController;
}

interface ChangeRowProps extends ChangeProps<VoiceChange> {
  title: string;
  detail?: string;
  /** What the change replaces, or still needs. */
  warning?: string;
  /** Shown only while the change is applied, so that the amounts on screen add up. */
  amount?: string;
  /** Shown below the row while it is checked. */
  children?: ReactNode;
}

function getStatusIcon(change: VoiceChange): [LucideIcon, ColorRole] {
  if (!change.isChecked) return [Square, 'outline'];
  if (change.errorCode) return [CircleAlert, 'error'];
  return change.isUnanswered ? [CircleQuestionMark, 'tertiary'] : [SquareCheckBig, 'primary'];
}

function useErrorReason(errorCode: VoiceErrorCode | undefined): string | undefined {
  const { t } = useTranslation();
  const getValidationMessage = useValidationMessage();
  switch (errorCode) {
    case 'tooManyLabourEntries':
      return t('jobEditor.tooManyLines', { maxLineCount: LIMITS.labourEntriesPerJob });
    case 'tooManyMaterialLines':
      return t('jobEditor.tooManyLines', { maxLineCount: LIMITS.materialLinesPerJob });
    case 'durationTooLong':
    case 'notesTooLong':
      return t(`voice.${errorCode}`, LIMITS);
    default:
      return getValidationMessage(errorCode);
  }
}

export function ChangeRow({
  change,
  voiceEntry,
  title,
  detail,
  warning,
  amount,
  children,
}: ChangeRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const reason = useErrorReason(change.errorCode);
  const [Icon, iconColor] = getStatusIcon(change);
  const amountColor = change.kind === 'discount' ? 'tertiary' : 'onSurface';
  return (
    <View>
      <ListRow
        title={title}
        isChecked={change.isChecked}
        onPress={() => voiceEntry.setChoice(change.id, { isUnchecked: change.isChecked })}
        leading={<Icon size={ICON_SIZE} color={colors[iconColor]} />}
        subtitle={
          <>
            {detail !== undefined && <Typography color="onSurfaceVariant">{detail}</Typography>}
            {reason === undefined ? (
              warning !== undefined && <Typography color="tertiary">{warning}</Typography>
            ) : (
              <Typography color="error">{t('voice.notApplied', { reason })}</Typography>
            )}
          </>
        }
        trailing={
          amount !== undefined &&
          isApplied(change) && (
            <Typography variant="bodyLarge" weight="bold" color={amountColor} isCompact>
              {amount}
            </Typography>
          )
        }
      />
      {change.isChecked && children && <View style={styles.controls}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingLeft: ICON_SIZE + SPACING.md, paddingBottom: SPACING.sm },
});
