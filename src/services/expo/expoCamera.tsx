import { Camera as CameraPermissions, CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, ViewfinderProps } from '../interfaces/Camera';
import { compressImageFile } from './compressImageFile';
import { deleteIfExists } from './temporaryFiles';
import { toPermissionStatus } from './toPermissionStatus';

function Viewfinder({ ref, isTorchOn, onReady, onMountError }: ViewfinderProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    capturePage: async () => {
      const photo = await cameraRef.current?.takePictureAsync({
        quality: 0.9,
        shutterSound: false,
      });
      if (!photo) throw new Error('takePictureAsync returned no photo');
      try {
        return await compressImageFile(photo.uri);
      } finally {
        deleteIfExists(new File(photo.uri));
      }
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onMountError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const expoCamera: Camera = {
  getPermission: () => CameraPermissions.getCameraPermissionsAsync().then(toPermissionStatus),
  requestPermission: () =>
    CameraPermissions.requestCameraPermissionsAsync().then(toPermissionStatus),
  Viewfinder,
};
