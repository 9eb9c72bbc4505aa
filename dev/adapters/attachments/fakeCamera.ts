import type { Camera, ViewfinderProps } from '@mastrino/mobile/src/adapters/attachments/camera';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { createFakeImage } from './FakeImageCodec';
import type { InMemoryDisk } from './InMemoryFileStore';

/** Makes a stand-in viewfinder start once, like a camera, and answer `takePicture`. */
export function useFakeViewfinder(
  ref: ViewfinderProps['ref'],
  onStart: () => void,
  takePicture: () => Promise<string>,
): void {
  const reportStart = useEffectEvent(onStart);
  useEffect(() => reportStart(), []);
  useImperativeHandle(ref, () => ({ takePicture }));
}

export function createFakeCamera(disk: InMemoryDisk) {
  function Viewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps): null {
    useFakeViewfinder(ref, camera.isBroken ? onError : onReady, () =>
      disk.writeTemporaryFile(createFakeImage({ width: 3000, height: 4000 })),
    );
    useEffect(() => void (camera.isTorchOn = isTorchOn), [isTorchOn]);
    return null;
  }

  const camera = {
    isPermitted: true,
    isBroken: false,
    isTorchOn: false,
    requestPermission: (): Promise<boolean> => Promise.resolve(camera.isPermitted),
    openSettings: () => Promise.resolve(),
    Viewfinder,
  };
  return camera satisfies Camera;
}
