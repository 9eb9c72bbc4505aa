import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeader } from '../../components/SectionHeader';
import { isApplied, type NotesChange, type VoiceChange } from '../../services/voice/voiceChange';
import { ChangeRow, type ChangeProps } from './ChangeRow';
import { DiscountChangeRow } from './DiscountChangeRow';
import { LabourChangeRow, RateChangeRow } from './LabourChangeRows';
import { MaterialChangeRow } from './MaterialChangeRow';
import type { VoiceEntryController } from './useVoiceEntry';

export function ChangeList({ voiceEntry }: { voiceEntry: VoiceEntryController }) {
  const { t } = useTranslation();
  return (
    <View>
      <SectionHeader title={t('voice.changesTitle')} />
      {voiceEntry.preview.changes.map((change) => (
        <ChangeListItem key={change.id} change={change} voiceEntry={voiceEntry} />
      ))}
    </View>
  );
}

function ChangeListItem({ change, voiceEntry }: ChangeProps<VoiceChange>) {
  switch (change.kind) {
    case 'labour':
      return <LabourChangeRow change={change} voiceEntry={voiceEntry} />;
    case 'rate':
      return <RateChangeRow change={change} voiceEntry={voiceEntry} />;
    case 'material':
      return <MaterialChangeRow change={change} voiceEntry={voiceEntry} />;
    case 'discount':
      return <DiscountChangeRow change={change} voiceEntry={voiceEntry} />;
    case 'notes':
    case 'skipped':
      return <NotesChangeRow change={change} voiceEntry={voiceEntry} />;
  }
}

function NotesChangeRow(props: ChangeProps<NotesChange>) {
  const { t } = useTranslation();
  const { change } = props;
  return (
    <ChangeRow
      {...props}
      title={change.sourceText.replace(/\n+/g, ' · ')}
      {...(isApplied(change)
        ? { detail: t(`voice.${change.kind}`) }
        : { warning: t('voice.notKept') })}
    />
  );
}
