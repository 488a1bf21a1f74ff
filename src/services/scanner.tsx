import { useEffect, type ComponentType, type ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCodeScanner,
} from 'react-native-vision-camera';

export interface CameraViewProps {
  isActive: boolean;
  torch: boolean;
  /** Called for every read, many times a second. */
  onRead(code: string): void;
  onFailure(): void;
}

export interface Scanner {
  hasPermission(): boolean;
  requestPermission(): Promise<boolean>;
  /** Opens the place where a refused permission can be given after all. */
  openSettings(): void;
  CameraView: ComponentType<CameraViewProps>;
}

function CameraView({
  isActive,
  torch,
  onRead,
  onFailure,
}: CameraViewProps): ReactNode {
  const device = useCameraDevice('back');
  const codeScanner = useCodeScanner({
    codeTypes: ['ean-13', 'ean-8', 'upc-a'],
    onCodeScanned([code, ...others]) {
      // With a neighbour's barcode in the picture too, there is no telling which is meant.
      if (code?.value && others.every(other => other.value === code.value)) {
        onRead(code.value);
      }
    },
  });
  useEffect(() => {
    if (!device) {
      onFailure();
    }
  }, [device, onFailure]);

  if (!device) {
    return null;
  }
  return (
    <Camera
      device={device}
      isActive={isActive}
      torch={torch && device.hasTorch ? 'on' : 'off'}
      codeScanner={codeScanner}
      enableZoomGesture
      onError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const cameraScanner: Scanner = {
  hasPermission: () => Camera.getCameraPermissionStatus() === 'granted',
  requestPermission: async () =>
    (await Camera.requestCameraPermission()) === 'granted',
  openSettings: () => Linking.openSettings(),
  CameraView,
};
