import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton.js';
import { MediaScreen } from '../../components/MediaScreen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useAnalysisFiles } from '../../hooks/useAnalysisFiles.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useDraftEdit } from '../../hooks/useDraftEdit.js';
import { useRecord } from '../../hooks/useRecord.js';
import { useServices } from '../../hooks/useServices.js';
import { MAX_PHOTO_COUNT } from '../../models/uploadLimits.js';
import { ROUTES } from '../../routes/routeNames.js';
import { CameraControls } from './CameraControls.js';
import { Viewfinder } from './Viewfinder.js';

export function CameraScreen({ navigation, route }) {
  const { analysisId } = route.params;
  const { t } = useTranslation();
  const { adapters, draftEditor } = useServices();
  const draft = useRecord(analysisId);
  const photos = useAnalysisFiles(draft?.sourceType === 'photos' ? draft : null);
  const { runEdit, isBusy, failure } = useDraftEdit();
  const isFocused = useIsFocused();
  const cameraRef = useRef(null);
  const [cameraStatus, setCameraStatus] = useState('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  useAnnouncement(photos.length > 0 && t('camera.photoCount', { pageCount: photos.length }));

  const { CameraView } = adapters.camera;
  const isFull = photos.length === MAX_PHOTO_COUNT;

  function getNotice() {
    if (failure) return { tone: 'error', ...failure };
    if (cameraStatus === 'unavailable') {
      return { tone: 'error', title: t('camera.unavailableTitle'), message: t('camera.unavailableMessage') };
    }
    if (!isFull) return null;
    return {
      tone: 'neutral',
      title: t('importErrors.too_many_photos.title', { maxPageCount: MAX_PHOTO_COUNT }),
      message: t('importErrors.too_many_photos.message'),
    };
  }

  function capturePhoto() {
    runEdit(() => draftEditor.capturePhoto(analysisId, cameraRef.current.takePicture));
  }

  function viewLastPhoto() {
    // The camera is released while another screen covers it, and starts again on return.
    setCameraStatus('starting');
    navigation.navigate(ROUTES.viewer, { analysisId, pageNumber: photos.length });
  }

  return (
    <MediaScreen>
      <ScreenHeader
        color="onMedia"
        title={isFull ? t('camera.fullTitle') : t('camera.title', { pageNumber: photos.length + 1 })}
      >
        <IconButton
          icon={isTorchOn ? 'flash' : 'flash-off'}
          color={isTorchOn ? 'accent' : 'onMedia'}
          label={isTorchOn ? t('camera.turnTorchOff') : t('camera.turnTorchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </ScreenHeader>
      <Viewfinder notice={getNotice()}>
        {isFocused && (
          <CameraView
            ref={cameraRef}
            isTorchOn={isTorchOn}
            onReady={() => setCameraStatus('ready')}
            onError={() => setCameraStatus('unavailable')}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Viewfinder>
      <CameraControls
        photos={photos}
        isCapturing={isBusy}
        isShutterDisabled={isFull || cameraStatus !== 'ready'}
        onViewLastPhoto={viewLastPhoto}
        onCapture={capturePhoto}
        onFinish={() => navigation.goBack()}
      />
    </MediaScreen>
  );
}
