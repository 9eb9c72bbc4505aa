import { LIMITS } from '@mastrino/core';
import { useWatch } from 'react-hook-form';
import type { JobForm } from '../../forms/jobForm';
import { setFieldValue } from '../../forms/setFieldValue';
import type { AttachmentContent } from '../../services/jobs/jobContent';

/** The attachments in a job's form. Like its other fields, they are stored on Save. */
export function useAttachmentList(form: JobForm) {
  const items = useWatch({ control: form.control, name: 'attachments' });

  function updateItems(getNewItems: (currentItems: AttachmentContent[]) => AttachmentContent[]) {
    setFieldValue(form, 'attachments', getNewItems(form.getValues('attachments')));
  }

  return {
    items,
    remainingCount: Math.max(0, LIMITS.attachmentsPerJob - items.length),
    addItem: (item: AttachmentContent) => updateItems((currentItems) => [...currentItems, item]),
    removeItem: (item: AttachmentContent) =>
      updateItems((currentItems) => currentItems.filter(({ id }) => id !== item.id)),
  };
}
