import type { ViewfinderProps } from '@mastrino/mobile/src/adapters/attachments/camera';
import { useState } from 'react';
import { attachmentSwitchStore } from './attachmentSwitchStore';
import { drawDeliveryNote, drawSockets, drawSwitchboard } from './drawings';
import { useFakeViewfinder } from './useFakeViewfinder';

const SENSOR_SIZE = { width: 2400, height: 3200 };

async function renderPicture(sceneUrl: string, filter: string): Promise<string> {
  const image = Object.assign(new Image(), { src: sceneUrl });
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), SENSOR_SIZE);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2d context');
  context.filter = filter;
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg');
}

/** Shows a drawing in place of the camera's picture. Photos alternate between two scenes. */
export function FakeViewfinder({ ref, kind, isTorchOn, onReady, onError }: ViewfinderProps) {
  const [pictureCount, setPictureCount] = useState(0);
  const drawPhoto = pictureCount % 2 === 0 ? drawSwitchboard : drawSockets;
  const scene = kind === 'scan' ? drawDeliveryNote() : drawPhoto();
  const sceneUrl = `data:image/svg+xml,${encodeURIComponent(scene)}`;
  const filter = isTorchOn ? 'brightness(1.15)' : 'none';

  const { isCameraBroken } = attachmentSwitchStore.getState();
  useFakeViewfinder(ref, isCameraBroken ? onError : onReady, () =>
    renderPicture(sceneUrl, filter).finally(() => setPictureCount(pictureCount + 1)),
  );
  return <img alt="" src={sceneUrl} style={{ height: '100%', objectFit: 'cover', filter }} />;
}
