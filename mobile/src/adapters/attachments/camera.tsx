import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ComponentType, type Ref } from 'react';
import { Linking, StyleSheet } from 'react-native';

/**
 * At the default of 1, the picture of a 50-megapixel sensor can exceed the attachment size limit.
 */
const CAPTURE_QUALITY = 0.9;

export interface ViewfinderHandle {
  /** Resolves with the URI of a temporary file, in landscape if the phone was held sideways. */
  takePicture(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  /** What the user is about to capture. */
  kind: 'photo' | 'scan';
  isTorchOn: boolean;
  /** `takePicture` fails before this is called. */
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  /**
   * Prompts the user unless the system blocks the prompt. Resolves with whether access is granted.
   */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** The back camera's picture, centred and scaled to cover the parent view. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

function Viewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps) {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await cameraRef.current?.takePictureAsync({ quality: CAPTURE_QUALITY });
      // On a full disk, iOS resolves without a uri.
      if (!picture?.uri) throw new Error('takePictureAsync returned no uri');
      return picture.uri;
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const systemCamera: Camera = {
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
  Viewfinder,
};
