import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ComponentType, type Ref } from 'react';
import { Linking, StyleSheet } from 'react-native';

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
  /** Asks the user if the system still allows asking. Resolves with whether access is granted. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** The back camera's picture, centred and scaled to cover the parent view. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

function Viewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps) {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) throw new Error('takePictureAsync returned no picture');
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

export const deviceCamera: Camera = {
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
  Viewfinder,
};
