import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../../components/MenuRow';
import { OverflowMenu } from '../../components/OverflowMenu';
import type { JobEditorController } from './useJobEditor';

export function JobEditorMenu({ editor }: { editor: JobEditorController }) {
  const { t } = useTranslation();
  const { status, isNew, hasChanges } = editor;
  const description = hasChanges ? t('jobEditor.savesFirst') : undefined;

  const items: MenuItem[] = [];
  if (status === 'open')
    items.push({
      icon: CircleCheck,
      label: t('jobEditor.markCompleted'),
      description,
      onPress: editor.completeJob,
    });
  if (!isNew)
    items.push({
      icon: Copy,
      label: t('jobEditor.duplicate'),
      description,
      onPress: editor.duplicateJob,
    });
  if (!isNew && status !== 'archived')
    items.push({
      icon: Trash,
      label: t('common.delete'),
      isDestructive: true,
      onPress: editor.deleteJob,
    });

  return <OverflowMenu title={t('jobEditor.menuTitle')} items={items} />;
}
