import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MenuRow } from '../../components/MenuRow';
import { Sheet } from '../../components/Sheet';
import { FORMAT_ICONS } from '../exports/formatIcons';
import { isSummaryItem, type ArchiveItem } from './useArchive';
import type { ArchiveActions } from './useArchiveActions';
import { useItemName } from './useItemName';

interface ArchiveItemSheetProps {
  item: ArchiveItem;
  actions: ArchiveActions;
  onClose: () => void;
}

export function ArchiveItemSheet({ item, actions, onClose }: ArchiveItemSheetProps) {
  const { t } = useTranslation();
  const name = useItemName(item);

  function getReopenHint(): string | undefined {
    if (isSummaryItem(item)) return t('summaries.reopenHint');
    return item.status === 'archived' ? t('archive.reopenJobHint') : undefined;
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <View>
        {(['pdf', 'excel', 'zip'] as const).map((format) => (
          <MenuRow
            key={format}
            icon={FORMAT_ICONS[format]}
            label={t(`summaries.share.${format}`)}
            onPress={() => {
              onClose();
              actions.shareItem(item, format);
            }}
          />
        ))}
        <MenuRow
          icon={RotateCcw}
          label={t('common.reopen')}
          description={getReopenHint()}
          onPress={() => {
            onClose();
            actions.reopenItem(item);
          }}
        />
      </View>
    </Sheet>
  );
}
