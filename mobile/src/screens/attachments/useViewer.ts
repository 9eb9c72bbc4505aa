import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobForm } from '../../forms/jobForm';
import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useGoBack } from '../../hooks/useGoBack';
import { isPdf } from '../../services/attachments/fileTypes';
import type { AttachmentContent } from '../../services/jobs/jobContent';
import { confirmDeletion } from '../../stores/confirmationStore';
import { useAttachmentFile } from './useAttachmentFile';
import { useAttachmentList } from './useAttachmentList';
import { useDownload } from './useDownload';

export type ViewerController = ReturnType<typeof useViewer>;

export function useViewer(form: JobForm, initialAttachment: AttachmentContent) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { attachments } = useAccount();
  const { items, removeItem } = useAttachmentList(form);
  const [attachment, setAttachment] = useState(initialAttachment);
  const index = items.findIndex(({ id }) => id === attachment.id);
  const file = useAttachmentFile(attachment);
  const download = useDownload(attachment.id);
  const isLocalPdf = isPdf(attachment) && file.uri !== undefined;
  const { run: openPdf } = useAsyncAction(() => attachments.openPdf(attachment));

  // The PDF whose thumbnail was tapped opens automatically, once. One reached by swiping does not.
  const shouldOpenPdf = useRef(true);
  useEffect(() => {
    if (attachment.id !== initialAttachment.id) shouldOpenPdf.current = false;
    if (!isLocalPdf || !shouldOpenPdf.current) return;
    shouldOpenPdf.current = false;
    openPdf();
  });

  const deletion = useAsyncAction(async () => {
    const title = t('common.deleteNamed', { name: attachment.fileName });
    if (!(await confirmDeletion(title, t('attachments.deleteMessage')))) return;
    const adjacentAttachment = items[index + 1] ?? items[index - 1];
    if (adjacentAttachment) setAttachment(adjacentAttachment);
    else goBack();
    removeItem(attachment);
  });

  return {
    items,
    index,
    attachment,
    file,
    download,
    selectIndex: (newIndex: number) => setAttachment((current) => items[newIndex] ?? current),
    openPdf: isLocalPdf ? openPdf : undefined,
    deleteAttachment: deletion.run,
  };
}
