import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTables } from '../../hooks/useTables';
import { getFileStatus } from '../../services/attachments/fileStatus';
import type { AttachmentContent } from '../../services/jobs/jobContent';

export function useAttachmentFile(attachment: AttachmentContent) {
  const { attachments } = useAccount();
  const status = useTables((tables) => getFileStatus(tables, attachment.id));
  return {
    status,
    /** Undefined while the file is not on this phone. */
    uri: status === 'remote' ? undefined : attachments.getFileUri(attachment),
    retryUpload: useAsyncAction(() => attachments.retryUpload(attachment.id)).run,
  };
}
