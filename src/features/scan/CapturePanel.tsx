import { useContext, useState } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { Button } from '../../ui/Button';
import { HiddenByLockContext } from '../../ui/HiddenByLockContext';
import { EmptyContent } from '../../ui/EmptyContent';
import { LoadingIndicator } from '../../ui/LoadingIndicator';
import { CameraPanel, type CaptureProps } from './CameraPanel';
import { useCameraPermission } from './useCameraPermission';

/** The camera, or the reason why it is unavailable together with the gallery button. */
export function CapturePanel(captureProps: CaptureProps) {
  const { t } = useTranslator();
  const { permission, enableCamera } = useCameraPermission();
  const [hasMountFailed, setHasMountFailed] = useState(false);
  // The camera and the torch must not run behind the lock screen.
  const isHiddenByLock = useContext(HiddenByLockContext);
  const cameraState = hasMountFailed ? 'failed' : permission;

  if (cameraState === null || isHiddenByLock) return <LoadingIndicator />;
  if (cameraState === 'granted') {
    return <CameraPanel {...captureProps} onMountError={() => setHasMountFailed(true)} />;
  }

  const action = {
    undetermined: { label: t('scan.useCamera'), onPress: enableCamera },
    denied: { label: t('common.openSettings'), onPress: enableCamera },
    failed: { label: t('common.retry'), onPress: () => setHasMountFailed(false) },
  }[cameraState];

  return (
    <EmptyContent
      icon={cameraState === 'undetermined' ? 'document-scanner' : 'no-photography'}
      title={t(`scan.camera.${cameraState}.title`)}
      message={t(`scan.camera.${cameraState}.message`)}
    >
      <Button {...action} />
      <Button
        label={t('scan.choosePhoto')}
        icon="photo-library"
        variant="secondary"
        isDisabled={!captureProps.canAddPage}
        onPress={captureProps.onOpenGallery}
      />
    </EmptyContent>
  );
}
