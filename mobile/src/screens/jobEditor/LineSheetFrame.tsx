import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { IconAction } from '../../components/IconAction';
import { Sheet } from '../../components/Sheet';
import { TotalWithAction } from '../../components/TotalWithAction';
import { useFormatters } from '../../hooks/useFormatters';

interface LineSheetFrameProps {
  title: string;
  isNew: boolean;
  hasUnsavedChanges: boolean;
  /** The line's live amount and its calculation; absent while the input is incomplete. */
  preview?: { caption: string; amountCents: number };
  onSubmit: () => void;
  onRemove: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** What the labour and material sheets share. */
export function LineSheetFrame({
  isNew,
  preview,
  onSubmit,
  onRemove,
  children,
  ...sheetProps
}: LineSheetFrameProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Sheet
      {...sheetProps}
      actions={
        !isNew && (
          <IconAction
            icon={Trash}
            color="error"
            label={t('jobEditor.removeLine')}
            onPress={onRemove}
          />
        )
      }
    >
      {children}
      <TotalWithAction
        hasDivider
        caption={preview?.caption ?? t('jobEditor.amount')}
        amount={formatMoney(preview?.amountCents ?? 0)}
        testID="line-amount"
      >
        <ActionButton
          icon={isNew ? Plus : Check}
          label={t(isNew ? 'jobEditor.addToJob' : 'common.done')}
          onPress={onSubmit}
        />
      </TotalWithAction>
    </Sheet>
  );
}
