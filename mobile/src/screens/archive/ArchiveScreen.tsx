import Archive from 'lucide-react-native/icons/archive';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SearchableList } from '../../components/SearchableList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SPACING } from '../../theme';
import { ExportProgressDialog } from '../exports/ExportProgressDialog';
import { ArchiveFilters } from './ArchiveFilters';
import { ArchiveItemSheet } from './ArchiveItemSheet';
import { ArchiveRow } from './ArchiveRow';
import { useArchive } from './useArchive';
import { useArchiveActions } from './useArchiveActions';

export function ArchiveScreen() {
  const { t } = useTranslation();
  const { tab, selectTab, filter, changeFilter, results, sections } = useArchive();
  const actions = useArchiveActions();
  const [menuItemId, setMenuItemId] = useState<string>();
  const menuItem = results[tab].find((item) => item.id === menuItemId);

  return (
    <Screen title={t('archive.title')}>
      <SearchableList
        searchLabel={t('archive.search')}
        query={filter.query}
        onChangeQuery={(query) => changeFilter({ query })}
        sections={sections}
        renderItem={(item) => <ArchiveRow item={item} onOpenMenu={() => setMenuItemId(item.id)} />}
        syncsOnPull
        header={
          <View style={styles.header}>
            <SegmentedControl
              value={tab}
              onChange={selectTab}
              options={[
                {
                  value: 'summaries',
                  label: t('archive.summariesTab', { count: results.summaries.length }),
                },
                { value: 'jobs', label: t('archive.jobsTab', { count: results.jobs.length }) },
              ]}
            />
            <ArchiveFilters filter={filter} onChange={changeFilter} />
          </View>
        }
        emptyState={
          filter.month || filter.clientId ? (
            <EmptyState icon={FunnelX} title={t('archive.noMatchTitle')}>
              <ActionButton
                variant="tonal"
                label={t('archive.clearFilters')}
                onPress={() => changeFilter({ month: undefined, clientId: undefined })}
              />
            </EmptyState>
          ) : (
            <EmptyState
              icon={Archive}
              title={t(`archive.empty.${tab}.title`)}
              message={t(`archive.empty.${tab}.message`)}
            />
          )
        }
      />
      {menuItem && (
        <ArchiveItemSheet
          item={menuItem}
          actions={actions}
          onClose={() => setMenuItemId(undefined)}
        />
      )}
      <ExportProgressDialog activeExport={actions.activeExport} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, marginTop: -SPACING.md, marginBottom: -SPACING.sm },
});
