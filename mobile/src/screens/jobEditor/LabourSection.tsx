import { calculateLabourAmount, LIMITS, parseRate } from '@mastrino/core';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '../../components/Pill';
import { SectionHeader } from '../../components/SectionHeader';
import { getParsedValue } from '../../forms/fields';
import { useAdapters } from '../../hooks/useAdapters';
import { useFormatters } from '../../hooks/useFormatters';
import { describePricePerUnit } from '../../i18n/describeLines';
import { addLabourTime } from '../../services/jobs/addLabourTime';
import type { LabourEntryContent } from '../../services/jobs/jobContent';
import { LabourEntrySheet } from './LabourEntrySheet';
import { LineRow } from './LineRow';
import type { EditorSectionProps } from './sectionProps';
import { useLineList } from './useLineList';

const QUICK_ADD_MINUTES = [30, 60];

export function LabourSection({
  form: { control },
  isReadOnly,
  storedEntries,
}: EditorSectionProps & { storedEntries?: LabourEntryContent[] }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { createId } = useAdapters();
  const { value: entries, onChange } = useController({ control, name: 'labourEntries' }).field;
  const jobRateCents = getParsedValue(parseRate(useWatch({ control, name: 'rate' }))) ?? 0;
  const list = useLineList(entries, onChange, LIMITS.labourEntriesPerJob);

  function addTime(minutes: number) {
    const changedEntries = addLabourTime(entries, minutes, createId, storedEntries);
    if (list.checkLineCount(changedEntries.length)) onChange(changedEntries);
  }

  if (isReadOnly && entries.length === 0) return null;
  return (
    <View>
      <SectionHeader title={t('common.labour')}>
        {!isReadOnly && (
          <>
            {QUICK_ADD_MINUTES.map((minutes) => (
              <Pill
                key={minutes}
                label={`+${formatters.formatDuration(minutes)}`}
                onPress={() => addTime(minutes)}
              />
            ))}
            <Pill
              icon={Plus}
              label={t('jobEditor.addLabourShort')}
              accessibilityLabel={t('jobEditor.addLabour')}
              onPress={list.addLine}
            />
          </>
        )}
      </SectionHeader>
      {entries.map((entry) => (
        <LineRow
          key={entry.id}
          lineId={entry.id}
          icon={Clock}
          title={formatters.formatDuration(entry.minutes)}
          subtitle={[
            describePricePerUnit(entry.rateCents ?? jobRateCents, 'h', formatters),
            entry.note,
          ]
            .filter(Boolean)
            .join(' · ')}
          amount={formatters.formatMoney(calculateLabourAmount(entry, jobRateCents))}
          onEdit={isReadOnly ? undefined : list.editLine}
        />
      ))}
      {list.sheetProps && <LabourEntrySheet jobRateCents={jobRateCents} {...list.sheetProps} />}
    </View>
  );
}
