import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconAction } from './IconAction';
import { MenuRow, type MenuItem } from './MenuRow';
import { Sheet } from './Sheet';

/** A header's "more" button. Its items open in a sheet, within reach of the thumb. */
export function OverflowMenu({ title, items }: { title: string; items: readonly MenuItem[] }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconAction
        icon={EllipsisVertical}
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <View>
            {items.map((item) => (
              <MenuRow
                key={item.label}
                {...item}
                onPress={() => {
                  setIsOpen(false);
                  item.onPress();
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
