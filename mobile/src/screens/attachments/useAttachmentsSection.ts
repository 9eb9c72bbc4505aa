import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { FileRejectedError } from '../../services/attachments/FileRejectedError';
import { UserError } from '../../utils/UserError';
import { useOpenEditorRoute } from '../jobEditor/editorRoutes';
import type { EditorSectionProps } from '../jobEditor/sectionProps';
import { useAttachmentList } from './useAttachmentList';

type AttachmentSource = 'photo' | 'scan' | 'library' | 'file';

export function useAttachmentsSection(editor: EditorSectionProps) {
  const { t } = useTranslation();
  const { attachments } = useAccount();
  const { camera, filePicker } = useAdapters();
  const list = useAttachmentList(editor.form);
  const openEditorRoute = useOpenEditorRoute(editor);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [rejections, setRejections] = useState<FileRejectedError[]>([]);
  const [progressMessage, setProgressMessage] = useState<string>();

  useEffect(() => attachments.suspendCleanup(), [attachments]);

  async function openCamera(kind: 'photo' | 'scan') {
    if (await camera.requestPermission())
      openEditorRoute({ pathname: '/camera', params: { kind } });
    else setIsCameraDenied(true);
  }

  async function pickFiles(kind: 'photo' | 'document') {
    Keyboard.dismiss();
    // A picker closes before it has copied the files, which takes long for photos in the cloud.
    setProgressMessage(t('attachments.waitingForFiles'));
    const maxCount = list.remainingCount;
    const picking = kind === 'photo' ? filePicker.pickImages(maxCount) : filePicker.pickDocuments();
    const files = await picking.catch((cause: unknown) => {
      throw new UserError('attachments.pickFailed', {}, { cause });
    });
    const newRejections = await attachments.importFiles(
      files.map((file) => ({ ...file, kind })),
      {
        maxCount,
        onImport: list.addItem,
        onProgress: (index) =>
          setProgressMessage(t('attachments.adding', { position: index + 1, total: files.length })),
      },
    );
    setRejections(newRejections);
    // New thumbnails can push the notices off the screen, so a toast points to them.
    const count = newRejections.length;
    if (count > 0 && count < files.length)
      throw new UserError('attachments.someRejected', { count });
  }

  const addition = useAsyncAction((source: AttachmentSource) => {
    setIsCameraDenied(false);
    setRejections([]);
    if (source === 'photo' || source === 'scan') return openCamera(source);
    const kind = source === 'library' ? 'photo' : 'document';
    return pickFiles(kind).finally(() => setProgressMessage(undefined));
  });

  return {
    items: list.items,
    isFull: list.remainingCount === 0,
    isCameraDenied,
    rejections,
    progressMessage,
    addFromSource: addition.run,
    openSettings: useAsyncAction(() => camera.openSettings()).run,
    openViewer: (attachmentId: string) =>
      openEditorRoute({ pathname: '/attachment-viewer', params: { attachmentId } }),
  };
}
