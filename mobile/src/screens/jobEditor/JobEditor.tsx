import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { ActionButton } from '../../components/ActionButton';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { AttachmentsSection } from '../attachments/AttachmentsSection';
import { VoiceEntryButton } from '../voice/VoiceEntryButton';
import { ClientAndDateFields } from './ClientAndDateFields';
import { DiscountSection } from './DiscountSection';
import { JobEditorMenu } from './JobEditorMenu';
import { LabourSection } from './LabourSection';
import { MaterialsSection } from './MaterialsSection';
import { TitleAndRateFields } from './TitleAndRateFields';
import { TotalsBreakdown } from './TotalsBreakdown';
import type { InitialEditorState } from './useInitialEditorState';
import { useJobEditor } from './useJobEditor';

export function JobEditor({ initialState }: { initialState: InitialEditorState }) {
  const { t } = useTranslation();
  const editor = useJobEditor(initialState);
  const { form, status } = editor;
  const isReadOnly = status === 'archived';
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollToTop = useCallback(() => scrollViewRef.current?.scrollTo({ y: 0 }), []);

  return (
    <FormScreen
      title={t(editor.isNew ? 'common.newJob' : 'common.untitledJob')}
      scrollViewRef={scrollViewRef}
      actions={
        <>
          {!isReadOnly && <VoiceEntryButton form={form} />}
          <JobEditorMenu editor={editor} />
        </>
      }
      footer={
        <TotalsBreakdown form={form}>
          {isReadOnly ? (
            <ActionButton icon={RotateCcw} label={t('common.reopen')} onPress={editor.reopenJob} />
          ) : (
            <ActionButton
              icon={Check}
              label={t('common.save')}
              isLoading={editor.isSaving}
              onPress={editor.saveJob}
            />
          )}
          <DoubleTapGuard key={status} />
        </TotalsBreakdown>
      }
    >
      {initialState.isRestoredDraft && (
        <Notice tone="warning" message={t('jobEditor.draftRestored')} />
      )}
      {isReadOnly && <Notice icon={Archive} message={t('jobEditor.archivedNotice')} />}
      {status === 'completed' && (
        <Notice
          icon={CircleCheck}
          message={t('common.jobStatus.completed')}
          action={{ label: t('common.reopen'), onPress: editor.reopenJob }}
        />
      )}
      <ClientAndDateFields form={form} isReadOnly={isReadOnly} onReveal={scrollToTop} />
      <TitleAndRateFields form={form} isReadOnly={isReadOnly} />
      <LabourSection
        form={form}
        isReadOnly={isReadOnly}
        storedEntries={initialState.baseline?.labourEntries}
      />
      <MaterialsSection form={form} isReadOnly={isReadOnly} />
      {!isReadOnly && <DiscountSection form={form} />}
      <AttachmentsSection form={form} isReadOnly={isReadOnly} />
      <FormTextField
        control={form.control}
        name="description"
        label={t('jobEditor.description')}
        hint={t('jobEditor.descriptionHint')}
        readOnly={isReadOnly}
        multiline
      />
      <FormTextField
        control={form.control}
        name="notes"
        label={t('common.notes')}
        hint={t('common.privateHint')}
        readOnly={isReadOnly}
        multiline
      />
    </FormScreen>
  );
}
