import type { ViewfinderProps } from '@mastrino/mobile/src/adapters/attachments/camera';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

/** Calls `onStart` once after mounting, like a camera, and exposes `takePicture` through `ref`. */
export function useFakeViewfinder(
  ref: ViewfinderProps['ref'],
  onStart: () => void,
  takePicture: () => Promise<string>,
): void {
  const reportStart = useEffectEvent(onStart);
  useEffect(() => reportStart(), []);
  useImperativeHandle(ref, () => ({ takePicture }));
}
