import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconAction } from '../../components/IconAction';
import { SPACING } from '../../theme';
import { WorkOverviewRow } from '../summaries/WorkOverviewRow';
import { ArchiveJobRow } from './ArchiveJobRow';
import { isSummaryItem, type ArchiveItem } from './useArchive';
import { useItemName } from './useItemName';

export function ArchiveRow({ item, onOpenMenu }: { item: ArchiveItem; onOpenMenu: () => void }) {
  const { t } = useTranslation();
  const name = useItemName(item);
  return (
    <View style={styles.row}>
      <View style={styles.content}>
        {isSummaryItem(item) ? <WorkOverviewRow overview={item} /> : <ArchiveJobRow job={item} />}
      </View>
      <IconAction
        icon={EllipsisVertical}
        color="onSurfaceVariant"
        label={t('archive.actionsFor', { name })}
        onPress={onOpenMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.lg },
  content: { flex: 1 },
});
