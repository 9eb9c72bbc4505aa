import { zodResolver } from '@hookform/resolvers/zod';
import { calculateLabourAmount, LIMITS, parseDuration, parseRate } from '@mastrino/core';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/FieldRow';
import { FormNumberField, FormTextField } from '../../components/FormTextField';
import { Pill, PillRow } from '../../components/Pill';
import { allowEmptyText, getParsedValue } from '../../forms/fields';
import { createLabourEntryFormValues, labourEntryFormSchema } from '../../forms/labourEntryForm';
import { setFieldValue } from '../../forms/setFieldValue';
import { useFormatters } from '../../hooks/useFormatters';
import { describePricePerUnit } from '../../i18n/describeLines';
import type { LabourEntryContent } from '../../services/jobs/jobContent';
import { LineSheetFrame } from './LineSheetFrame';
import { Stepper } from './Stepper';
import type { LineSheetProps } from './useLineList';

const STEP_MINUTES = 15;
const PRESET_MINUTES = [15, 30, 60, 120, 240, 480];

/** The ways to write a number that the decimal keypad has no keys for. */
function listCompletions(durationText: string) {
  if (/^\d+[.,][0-5]\d$/.test(durationText)) {
    const text = durationText.replace(/[.,]/, ':');
    return [{ label: text, text }];
  }
  if (!/^\d+$/.test(durationText)) return [];
  return [
    { label: `${durationText}:…`, text: `${durationText}:` },
    { label: `${durationText} min`, text: `${durationText} min` },
  ];
}

export function LabourEntrySheet({
  line,
  jobRateCents,
  onConfirm,
  ...frameProps
}: LineSheetProps<LabourEntryContent> & { jobRateCents: number }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatDuration } = formatters;
  const form = useForm({
    resolver: zodResolver(labourEntryFormSchema),
    defaultValues: createLabourEntryFormValues(line, formatters),
  });
  const { control } = form;
  const [durationText, rateText] = useWatch({ control, name: ['minutes', 'rateCents'] });
  const minutes = getParsedValue(parseDuration(durationText));
  const rateCents = getParsedValue(allowEmptyText(parseRate, jobRateCents)(rateText));
  const parsedDurationHint =
    minutes && formatDuration(minutes) !== durationText ? `= ${formatDuration(minutes)}` : '';

  function setMinutes(value: number) {
    if (value > 0)
      setFieldValue(form, 'minutes', formatDuration(Math.min(value, LIMITS.minutesPerEntry)));
  }

  return (
    <LineSheetFrame
      {...frameProps}
      title={t(line ? 'jobEditor.editLabour' : 'jobEditor.addLabour')}
      isNew={!line}
      hasUnsavedChanges={form.formState.isDirty}
      onSubmit={() => void form.handleSubmit(onConfirm)()}
      preview={
        minutes && rateCents !== undefined
          ? {
              caption: `${formatDuration(minutes)} × ${describePricePerUnit(rateCents, 'h', formatters)}`,
              amountCents: calculateLabourAmount({ minutes }, rateCents),
            }
          : undefined
      }
    >
      <FieldRow control={control} names={['minutes']}>
        <Stepper onStep={(step) => setMinutes((minutes ?? 0) + step * STEP_MINUTES)}>
          <FormNumberField
            control={control}
            name="minutes"
            label={t('jobEditor.duration')}
            placeholder={t('jobEditor.durationPlaceholder')}
            suffix={parsedDurationHint}
          />
        </Stepper>
      </FieldRow>
      <PillRow>
        {listCompletions(durationText).map(({ label, text }) => (
          <Pill key={label} label={label} onPress={() => setFieldValue(form, 'minutes', text)} />
        ))}
        {PRESET_MINUTES.map((preset) => (
          <Pill
            key={preset}
            label={formatDuration(preset)}
            isSelected={preset === minutes}
            onPress={() => setMinutes(preset)}
          />
        ))}
      </PillRow>
      <FormNumberField
        control={control}
        name="rateCents"
        label={t('jobEditor.entryRate')}
        placeholder={t('jobEditor.entryRatePlaceholder')}
        suffix={`${formatters.currencySymbol}/h`}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('jobEditor.entryNote')}
        placeholder={t('common.privateHint')}
      />
    </LineSheetFrame>
  );
}
