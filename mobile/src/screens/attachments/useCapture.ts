import dayjs from 'dayjs';
import { noop } from 'es-toolkit/function';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewfinderHandle, ViewfinderProps } from '../../adapters/attachments/camera';
import type { JobForm } from '../../forms/jobForm';
import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { AttachmentContent } from '../../services/jobs/jobContent';
import { UserError } from '../../utils/UserError';
import { useAttachmentList } from './useAttachmentList';

export type CaptureController = ReturnType<typeof useCapture>;

/** A picture is added to the form as soon as it is taken, so that leaving by any means keeps it. */
export function useCapture(form: JobForm, kind: ViewfinderProps['kind']) {
  const { t } = useTranslation();
  const { attachments } = useAccount();
  const list = useAttachmentList(form);
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [picture, setPicture] = useState<AttachmentContent>();

  function replacePicture(newPicture?: AttachmentContent) {
    if (picture) list.removeItem(picture);
    if (newPicture) list.addItem(newPicture);
    setPicture(newPicture);
  }

  const capture = useAsyncAction(async () => {
    const uri = await viewfinderRef.current?.takePicture().catch((cause: unknown) => {
      throw new UserError('attachments.camera.captureFailed', {}, { cause });
    });
    if (!uri) return;
    const name = `${t(`attachments.source.${kind}`)} ${dayjs().format('YYYY-MM-DD HH.mm.ss')}`;
    const [cause] = await attachments.importFiles([{ uri, name, kind }], {
      maxCount: list.remainingCount,
      onImport: replacePicture,
    });
    if (cause) throw new UserError('attachments.camera.captureFailed', {}, { cause });
  });

  const rotation = useAsyncAction(async () => {
    if (!picture) return;
    await attachments.rotatePicture(picture).then(replacePicture, (cause: unknown) => {
      throw new UserError('errors.storageWrite', {}, { cause });
    });
  });

  const isBusy = capture.isRunning || rotation.isRunning;
  // Otherwise the job could be saved without the picture that is still being stored.
  usePreventRemove(isBusy, noop);

  const viewfinderProps: ViewfinderProps = {
    ref: viewfinderRef,
    kind,
    isTorchOn: isTorchOn && !picture,
    onReady: () => setCameraState('ready'),
    onError: () => setCameraState('failed'),
  };

  return {
    kind,
    viewfinderProps,
    cameraState,
    isTorchOn,
    /** The picture under review. */
    picture,
    isBusy,
    canAddMore: list.remainingCount > 0,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    takePicture: capture.run,
    rotatePicture: rotation.run,
    discardPicture: () => replacePicture(undefined),
    startNextPicture: () => setPicture(undefined),
  };
}
