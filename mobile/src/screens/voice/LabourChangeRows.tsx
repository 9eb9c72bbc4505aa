import { calculateLabourAmount, parseRate } from '@mastrino/core';
import { sumBy } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { getParsedValue } from '../../forms/fields';
import { useFormatters } from '../../hooks/useFormatters';
import { describePricePerUnit } from '../../i18n/describeLines';
import type { LabourChange, RateChange } from '../../services/voice/voiceChange';
import { ChangeRow, type ChangeProps } from './ChangeRow';

export function LabourChangeRow(props: ChangeProps<LabourChange>) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { entry } = props.change;
  const rateCents =
    entry.rateCents ?? getParsedValue(parseRate(props.voiceEntry.preview.values.rate));
  const title = t('voice.add', { subject: formatters.formatDuration(entry.minutes) });
  if (rateCents === undefined)
    return <ChangeRow {...props} title={title} warning={t('voice.noRate')} />;
  return (
    <ChangeRow
      {...props}
      title={title}
      detail={`${t('common.labour')} · ${describePricePerUnit(rateCents, 'h', formatters)}`}
      amount={formatters.formatMoney(calculateLabourAmount(entry, rateCents))}
    />
  );
}

export function RateChangeRow(props: ChangeProps<RateChange>) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { rateCents, isChecked } = props.change;
  const { rate, labourEntries } = props.voiceEntry.originalValues;
  const oldRateCents = getParsedValue(parseRate(rate));
  const title = t('voice.rate', { rate: describePricePerUnit(rateCents, 'h', formatters) });
  if (oldRateCents === undefined || !isChecked) return <ChangeRow {...props} title={title} />;
  if (oldRateCents === rateCents)
    return <ChangeRow {...props} title={title} detail={t('voice.unchanged')} />;

  const repricedEntries = labourEntries.filter((entry) => entry.rateCents === undefined);
  const formatAmountAt = (cents: number) =>
    formatters.formatMoney(sumBy(repricedEntries, (entry) => calculateLabourAmount(entry, cents)));
  const replacement = t('voice.replaces', {
    value: describePricePerUnit(oldRateCents, 'h', formatters),
  });
  const repricing = t('voice.reprices', {
    duration: formatters.formatDuration(sumBy(repricedEntries, (entry) => entry.minutes)),
    oldAmount: formatAmountAt(oldRateCents),
    newAmount: formatAmountAt(rateCents),
  });
  const warning = repricedEntries.length > 0 ? `${replacement}\n${repricing}` : replacement;
  return <ChangeRow {...props} title={title} warning={warning} />;
}
