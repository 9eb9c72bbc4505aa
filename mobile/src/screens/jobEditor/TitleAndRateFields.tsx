import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldRow } from '../../components/FieldRow';
import { FormNumberField, FormTextField } from '../../components/FormTextField';
import { Pill, PillRow } from '../../components/Pill';
import type { JobForm } from '../../forms/jobForm';
import { setFieldValue } from '../../forms/setFieldValue';
import { useFormatters } from '../../hooks/useFormatters';
import { useTable } from '../../hooks/useTables';
import { listRecentTitles } from '../../services/jobs/recentJobs';
import type { EditorSectionProps } from './sectionProps';

export function TitleAndRateFields({ form, isReadOnly }: EditorSectionProps) {
  const { t } = useTranslation();
  const { currencySymbol } = useFormatters();
  const [startedWithoutTitle] = useState(() => form.getValues('title') === '');
  return (
    <View>
      <FieldRow control={form.control} names={['title', 'rate']}>
        <FormTextField
          control={form.control}
          name="title"
          label={t('jobEditor.title')}
          readOnly={isReadOnly}
          style={styles.wideField}
        />
        <FormNumberField
          control={form.control}
          name="rate"
          label={t('jobEditor.rate')}
          suffix={`${currencySymbol}/h`}
          readOnly={isReadOnly}
        />
      </FieldRow>
      {startedWithoutTitle && !isReadOnly && <RecentTitles form={form} />}
    </View>
  );
}

function RecentTitles({ form }: { form: JobForm }) {
  const jobTable = useTable('job');
  const [clientId, currentTitle] = useWatch({ control: form.control, name: ['clientId', 'title'] });
  const titles = useMemo(() => listRecentTitles(jobTable, clientId), [jobTable, clientId]);
  if (titles.length === 0) return null;
  return (
    <PillRow>
      {titles.map((title) => (
        <Pill
          key={title}
          label={title}
          isSelected={title === currentTitle}
          onPress={() => setFieldValue(form, 'title', title)}
        />
      ))}
    </PillRow>
  );
}

const styles = StyleSheet.create({ wideField: { flex: 1.3 } });
