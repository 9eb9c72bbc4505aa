import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmDeletion } from '../../components/ConfirmationDialog';
import type { JobForm } from '../../forms/jobForm';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { isPdf } from '../../services/attachments/fileTypes';
import type { AttachmentContent } from '../../services/jobs/jobContent';
import { UserError } from '../../utils/UserError';
import { useAttachmentFile } from './useAttachmentFile';
import { useAttachmentList } from './useAttachmentList';
import { useDownload } from './useDownload';

export type ViewerController = ReturnType<typeof useViewer>;

export function useViewer(form: JobForm, initialAttachment: AttachmentContent) {
  const { t } = useTranslation();
  const { documentViewer } = useAdapters();
  const { items, removeItem } = useAttachmentList(form);
  const [attachment, setAttachment] = useState(initialAttachment);
  const index = items.findIndex(({ id }) => id === attachment.id);
  const file = useAttachmentFile(attachment);
  const download = useDownload(attachment.id);
  const pdfUri = isPdf(attachment) ? file.uri : undefined;

  const { run: openPdf } = useAsyncAction((uri: string) =>
    documentViewer.openPdf(uri, attachment.fileName).catch((cause: unknown) => {
      throw new UserError('attachments.noPdfViewer', {}, { cause });
    }),
  );

  // The PDF whose thumbnail was tapped opens by itself, once. One reached by swiping does not.
  const shouldOpenPdf = useRef(true);
  useEffect(() => {
    if (attachment.id !== initialAttachment.id) shouldOpenPdf.current = false;
    if (!pdfUri || !shouldOpenPdf.current) return;
    shouldOpenPdf.current = false;
    openPdf(pdfUri);
  });

  const deletion = useAsyncAction(async () => {
    const title = t('common.deleteNamed', { name: attachment.fileName });
    if (!(await confirmDeletion(title, t('attachments.deleteMessage')))) return;
    const adjacentAttachment = items[index + 1] ?? items[index - 1];
    if (adjacentAttachment) setAttachment(adjacentAttachment);
    else router.back();
    removeItem(attachment);
  });

  return {
    items,
    index,
    attachment,
    file,
    download,
    selectIndex: (newIndex: number) => setAttachment((current) => items[newIndex] ?? current),
    openPdf: pdfUri === undefined ? undefined : () => openPdf(pdfUri),
    deleteAttachment: deletion.run,
  };
}
