import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Typography } from '../../components/Typography';
import { useFormatters } from '../../hooks/useFormatters';
import { getJobTitle } from '../../i18n/getJobTitle';
import type { BillingConflict } from '../../services/summaries/billingConflicts';
import type { LocalJob } from '../../stores/recordStore';
import { useColors } from '../../theme';
import { BillingConflictLabel } from './BillingConflictLabel';

interface SelectableJobRowProps {
  job: LocalJob;
  conflict: BillingConflict | undefined;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

export function SelectableJobRow({ job, conflict, isSelected, onChange }: SelectableJobRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatMoney, formatShortDate } = useFormatters();
  const Icon = isSelected ? SquareCheckBig : Square;

  return (
    <ListRow
      leading={<Icon size={24} color={isSelected ? colors.primary : colors.outline} />}
      title={getJobTitle(job, t)}
      trailing={formatMoney(job.totals.total)}
      isChecked={isSelected}
      onPress={() => onChange(!isSelected)}
      subtitle={
        <>
          <Typography color="onSurfaceVariant">{formatShortDate(job.date)}</Typography>
          {conflict && <BillingConflictLabel {...conflict} />}
        </>
      }
    />
  );
}
