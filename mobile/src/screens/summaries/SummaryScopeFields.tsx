import { useTranslation } from 'react-i18next';
import { MonthRangeFields } from '../../components/MonthRangeFields';
import { Notice } from '../../components/Notice';
import { SelectField } from '../../components/SelectField';
import { useClientName } from '../../hooks/useTables';
import type { SummaryFormController } from './useSummaryForm';

interface SummaryScopeFieldsProps {
  form: SummaryFormController;
  onPressClient: () => void;
}

export function SummaryScopeFields({ form, onPressClient }: SummaryScopeFieldsProps) {
  const { t } = useTranslation();
  const { fields, unsentJobsOutsideRange } = form;
  const clientName = useClientName(fields.clientId);
  return (
    <>
      <SelectField
        label={t('common.client')}
        value={clientName}
        placeholder={t('jobEditor.chooseClient')}
        error={form.clientError}
        isReadOnly={!form.isNew}
        onPress={onPressClient}
      />
      <MonthRangeFields range={fields} onChange={form.selectRange} />
      {unsentJobsOutsideRange.length > 0 && (
        <Notice
          message={t('summaries.form.unsentOutsideRange', { count: unsentJobsOutsideRange.length })}
          action={{
            label: t('summaries.form.include'),
            onPress: () => form.setJobsSelected(unsentJobsOutsideRange, true),
          }}
        />
      )}
    </>
  );
}
