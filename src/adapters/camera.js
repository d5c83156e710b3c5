import { Camera, CameraView as ExpoCameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { Platform } from 'react-native';

// Android otherwise uses the whole sensor, and 50 MP decode to 200 MB; it takes the nearest size that it has.
// iOS accepts only the names of its presets.
const PICTURE_SIZE = Platform.select({ android: '3264x2448', ios: 'Photo' });
const JPEG_QUALITY = 0.95;

/** After onReady, ref.takePicture() resolves with the URI of a temporary file. */
function CameraView({ ref, isTorchOn, onReady, onError, style }) {
  const expoCameraRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await expoCameraRef.current.takePictureAsync({ quality: JPEG_QUALITY });
      return picture.uri;
    },
  }));

  return (
    <ExpoCameraView
      ref={expoCameraRef}
      facing="back"
      pictureSize={PICTURE_SIZE}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
}

export const camera = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  CameraView,
};
