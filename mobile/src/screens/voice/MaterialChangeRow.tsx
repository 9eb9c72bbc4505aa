import { calculateMaterialAmount } from '@mastrino/core';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Pill, PillRow } from '../../components/Pill';
import { TextField } from '../../components/TextField';
import { useFormatters } from '../../hooks/useFormatters';
import { useValidationMessage } from '../../hooks/useValidationMessage';
import {
  describeMaterialPricing,
  describePricePerUnit,
  describeQuantity,
} from '../../i18n/describeLines';
import type { MaterialChange } from '../../services/voice/voiceChange';
import { ChangeRow, type ChangeProps } from './ChangeRow';

const MAX_SUGGESTION_COUNT = 8;

export function MaterialChangeRow(props: ChangeProps<MaterialChange>) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const getValidationMessage = useValidationMessage();
  const { id, line, priceQuestion, isUnanswered, isChecked } = props.change;
  const { setChoice } = props.voiceEntry;
  const source = line.priceListItemId ? ` · ${t('voice.fromPriceList')}` : '';

  return (
    <ChangeRow
      {...props}
      title={t('voice.add', { subject: line.name })}
      detail={
        isUnanswered
          ? describeQuantity({ ...line, unit: line.unit || t('priceList.pieces') }, formatters)
          : describeMaterialPricing(line, formatters) + source
      }
      warning={isUnanswered && isChecked ? t('voice.priceQuestion') : undefined}
      amount={formatters.formatMoney(calculateMaterialAmount(line))}
    >
      {priceQuestion && (
        <>
          <TextField
            label={t('priceList.unitCost')}
            aria-label={t('voice.unitCostOf', { name: line.name })}
            value={priceQuestion.text}
            onChangeText={(unitCostText) => setChoice(id, { unitCostText })}
            placeholder={isUnanswered ? undefined : formatters.formatMoneyInput(line.unitCostCents)}
            error={getValidationMessage(priceQuestion.errorCode)}
            suffix={formatters.currencySymbol}
            inputMode="decimal"
          />
          {priceQuestion.candidates.length > 0 && (
            <PillRow>
              {priceQuestion.candidates.slice(0, MAX_SUGGESTION_COUNT).map((item) => {
                const isSelected = item.id === line.priceListItemId;
                const priceListItemId = isSelected ? undefined : item.id;
                return (
                  <Pill
                    key={item.id}
                    label={item.name}
                    detail={describePricePerUnit(item.unitCostCents, item.unit, formatters)}
                    icon={isSelected ? Check : undefined}
                    isSelected={isSelected}
                    onPress={() => setChoice(id, { priceListItemId, unitCostText: '' })}
                  />
                );
              })}
            </PillRow>
          )}
        </>
      )}
    </ChangeRow>
  );
}
