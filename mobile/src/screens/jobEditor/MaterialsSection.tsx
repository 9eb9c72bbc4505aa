import { calculateMaterialAmount, LIMITS } from '@mastrino/core';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '../../components/Pill';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatters } from '../../hooks/useFormatters';
import { describeMaterialPricing } from '../../i18n/describeLines';
import { LineRow } from './LineRow';
import { MaterialLineSheet } from './MaterialLineSheet';
import type { EditorSectionProps } from './sectionProps';
import { useLineList } from './useLineList';

export function MaterialsSection({ form: { control }, isReadOnly }: EditorSectionProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { value: lines, onChange } = useController({ control, name: 'materialLines' }).field;
  const list = useLineList(lines, onChange, LIMITS.materialLinesPerJob);

  if (isReadOnly && lines.length === 0) return null;
  return (
    <View>
      <SectionHeader title={t('common.materials')}>
        {!isReadOnly && (
          <Pill
            icon={Plus}
            label={t('common.add')}
            accessibilityLabel={t('jobEditor.addMaterial')}
            onPress={list.addLine}
          />
        )}
      </SectionHeader>
      {lines.map((line) => (
        <LineRow
          key={line.id}
          lineId={line.id}
          icon={Package}
          title={line.name}
          subtitle={describeMaterialPricing(line, formatters)}
          amount={formatters.formatMoney(calculateMaterialAmount(line))}
          onEdit={isReadOnly ? undefined : list.editLine}
        />
      ))}
      {list.sheetProps && <MaterialLineSheet {...list.sheetProps} />}
    </View>
  );
}
