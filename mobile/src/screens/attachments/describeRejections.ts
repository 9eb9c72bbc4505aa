import { LIMITS } from '@mastrino/core';
import type { TFunction } from 'i18next';
import type { Formatters } from '../../i18n/formatters';
import type { FileRejectedError } from '../../services/attachments/FileRejectedError';
import { groupByKey } from '../../utils/collections';

const MAX_NAME_COUNT = 5;

function listFileNames(rejections: FileRejectedError[], t: TFunction): string {
  const names = rejections
    .slice(0, MAX_NAME_COUNT)
    .map(({ fileName }) => `“${fileName}”`)
    .join(', ');
  const hiddenCount = rejections.length - MAX_NAME_COUNT;
  return hiddenCount > 0 ? t('attachments.moreFiles', { names, hiddenCount }) : names;
}

/** One message for each reason, which names the files and the limit. */
export function describeRejections(
  rejections: readonly FileRejectedError[],
  t: TFunction,
  formatters: Formatters,
): string[] {
  const limits = {
    maxCount: LIMITS.attachmentsPerJob,
    maxSize: formatters.formatFileSize(LIMITS.attachmentBytes),
  };
  return Array.from(
    groupByKey(rejections, ({ reason }) => reason),
    ([reason, group]) =>
      [
        t('attachments.notAdded', { count: group.length, names: listFileNames(group, t) }),
        t(`attachments.rejection.${reason}`, limits),
      ].join(' '),
  );
}
