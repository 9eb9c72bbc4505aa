import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useColors } from '../theme';
import { Avatar } from './Avatar';
import { ListRow } from './ListRow';

export interface MenuItem {
  icon: LucideIcon;
  label: string;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function MenuRow({
  icon,
  label,
  description,
  isDestructive,
  isDisabled,
  onPress,
}: MenuItem) {
  const colors = useColors();
  return (
    <ListRow
      leading={<Avatar icon={icon} tone={isDestructive ? 'error' : 'primary'} />}
      title={label}
      subtitle={description}
      trailing={!isDisabled && <ChevronRight size={20} color={colors.onSurfaceVariant} />}
      onPress={isDisabled ? undefined : onPress}
    />
  );
}
