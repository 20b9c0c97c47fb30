import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { ViewfinderHandle } from '../../services/interfaces/Camera';
import { usePalette } from '../../theme/PaletteContext';
import { RADII } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Touchable } from '../../ui/Touchable';
import { FramingGuide } from './FramingGuide';

export interface CaptureProps {
  canAddPage: boolean;
  onCapture: (page: Uint8Array) => void;
  onOpenGallery: () => void;
}

interface CameraPanelProps extends CaptureProps {
  onMountError: () => void;
}

export function CameraPanel({
  canAddPage,
  onCapture,
  onOpenGallery,
  onMountError,
}: CameraPanelProps) {
  const { t } = useTranslator();
  const palette = usePalette();
  const { Viewfinder } = useServices().camera;
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const [capturePage, isCapturing] = useAsyncAction(async () => {
    if (viewfinderRef.current) onCapture(await viewfinderRef.current.capturePage());
  }, 'scan.captureFailed');

  return (
    <>
      <View style={[styles.viewfinder, { backgroundColor: palette.scrim }]}>
        <Viewfinder
          ref={viewfinderRef}
          isTorchOn={isTorchOn}
          onReady={() => setIsReady(true)}
          onMountError={onMountError}
        />
        <FramingGuide />
      </View>
      <AppText variant="caption" color="muted" style={styles.hint}>
        {t('scan.framingHint')}
      </AppText>
      <View style={styles.controls}>
        <IconButton
          icon="photo-library"
          label={t('scan.choosePhoto')}
          isDisabled={!canAddPage}
          onPress={onOpenGallery}
        />
        <Touchable
          aria-label={t('scan.takePhoto')}
          aria-busy={isCapturing}
          disabled={!isReady || !canAddPage || isCapturing}
          onPress={() => capturePage()}
          style={[styles.shutter, { backgroundColor: palette.primary }]}
        >
          {isCapturing ? (
            <ActivityIndicator aria-hidden color={palette.onPrimary} />
          ) : (
            <Icon name="photo-camera" size={32} color="onPrimary" />
          )}
        </Touchable>
        <IconButton
          icon={isTorchOn ? 'flashlight-on' : 'flashlight-off'}
          label={t(isTorchOn ? 'scan.turnTorchOff' : 'scan.turnTorchOn')}
          isFilled={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, minHeight: 200, borderRadius: RADII.card, overflow: 'hidden' },
  hint: { textAlign: 'center' },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  shutter: {
    width: 72,
    height: 72,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
