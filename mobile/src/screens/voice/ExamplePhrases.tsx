import Clock from 'lucide-react-native/icons/clock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Package from 'lucide-react-native/icons/package';
import Percent from 'lucide-react-native/icons/percent';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Typography } from '../../components/Typography';

const EXAMPLES = [
  { kind: 'labour', icon: Clock, labelKey: 'common.labour' },
  { kind: 'material', icon: Package, labelKey: 'common.materials' },
  { kind: 'discount', icon: Percent, labelKey: 'common.discount' },
  { kind: 'notes', icon: NotebookPen, labelKey: 'common.notes' },
] as const;

export function ExamplePhrases() {
  const { t } = useTranslation();
  return (
    <View>
      <SectionHeader title={t('voice.examplesTitle')} />
      <Typography color="onSurfaceVariant">{t('voice.examplesHint')}</Typography>
      {EXAMPLES.map(({ kind, icon, labelKey }) => (
        <ListRow
          key={kind}
          leading={<Avatar icon={icon} />}
          title={`“${t(`voice.examples.${kind}`)}”`}
          subtitle={t(labelKey)}
        />
      ))}
    </View>
  );
}
