import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction } from '../../components/IconAction';

/** Minus and plus buttons around a field in a `FieldRow`. */
export function Stepper({
  onStep,
  children,
}: {
  onStep: (step: -1 | 1) => void;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <>
      <IconAction
        icon={Minus}
        isFilled
        label={t('jobEditor.decrease')}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconAction icon={Plus} isFilled label={t('jobEditor.increase')} onPress={() => onStep(1)} />
    </>
  );
}
