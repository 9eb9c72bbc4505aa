import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ProviderProps } from 'react-native-paper';

/** The icons that Paper's calendar requests by name. The app ships no icon font. */
const ICONS_BY_NAME: Record<string, LucideIcon> = {
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'menu-down': ChevronDown,
  'menu-up': ChevronUp,
};

export const PAPER_SETTINGS: ProviderProps['settings'] = {
  icon({ name, size, color }: { name: string; size: number; color?: string }) {
    const Icon = ICONS_BY_NAME[name];
    return Icon && <Icon size={size} color={color} />;
  },
};
