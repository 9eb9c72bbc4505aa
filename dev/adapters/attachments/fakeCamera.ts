import type { Camera, ViewfinderProps } from '@mastrino/mobile/src/adapters/attachments/camera';
import { useEffect } from 'react';
import { createFakeImage } from './FakeImageCodec';
import type { InMemoryDisk } from './InMemoryDisk';
import { useFakeViewfinder } from './useFakeViewfinder';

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
