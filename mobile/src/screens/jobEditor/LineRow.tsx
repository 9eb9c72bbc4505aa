import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';

interface LineRowProps {
  lineId: string;
  icon: LucideIcon;
  title: string;
  subtitle: string;
  amount: string;
  onEdit?: (lineId: string) => void;
}

/** Memoized, so that a keystroke redraws only the lines whose figures it changes. */
export const LineRow = memo(function LineRow({
  lineId,
  icon,
  title,
  subtitle,
  amount,
  onEdit,
}: LineRowProps) {
  return (
    <ListRow
      leading={<Avatar icon={icon} />}
      title={title}
      subtitle={subtitle}
      trailing={amount}
      onPress={onEdit && (() => onEdit(lineId))}
    />
  );
});
