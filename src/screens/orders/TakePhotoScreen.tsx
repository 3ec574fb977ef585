import { useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Images from 'lucide-react-native/icons/images';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native/core';
import { useOrderPhotos } from '../../api/photos/hooks';
import { DarkScreen } from '../../components/photos/DarkScreen';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { useAddPhotos } from '../../components/photos/useAddPhotos';
import { CameraDenied } from '../../components/scanner/CameraDenied';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Stack';
import { TopBar } from '../../components/ui/TopBar';
import { Touchable } from '../../components/ui/Touchable';
import type { PhotoViewHandle } from '../../platform/camera';
import { usePlatform } from '../../platform/services';
import { usePermission } from '../../platform/usePermission';
import type { ScreenProps } from '../../types/routes';

/** Each shot is queued at once, and the camera stays open for the next. */
export function TakePhotoScreen({
  route,
  navigation,
}: ScreenProps<'TakePhoto'>): ReactNode {
  const target = route.params;
  const { t } = useTranslation();
  const { PhotoView } = usePlatform().camera;
  const permission = usePermission('camera');
  const isFocused = useIsFocused();
  const { takePhoto, pickPhotos } = useAddPhotos(target);
  const photos = useOrderPhotos(target.orderId).data ?? [];
  const cameraRef = useRef<PhotoViewHandle>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const isLive = permission === 'granted' && !hasFailed;
  const lastPhoto = photos.at(-1);

  async function capturePhoto(): Promise<void> {
    const camera = cameraRef.current;
    if (camera) {
      setIsCapturing(true);
      await takePhoto(() => camera.takePhoto());
      setIsCapturing(false);
    }
  }

  return (
    <DarkScreen>
      <TopBar
        kind="form"
        title={t('fieldWork.photos.camera')}
        subtitle={
          lastPhoto
            ? t('fieldWork.photos.orderCount', { count: photos.length })
            : target.orderLabel
        }
        trailing={
          <>
            <IconButton
              icon={Images}
              label={t('fieldWork.photos.pick')}
              onPress={pickPhotos}
            />
            {isLive && (
              <IconButton
                icon={isTorchOn ? FlashlightOff : Flashlight}
                variant={isTorchOn ? 'warning' : 'raised'}
                label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            )}
          </>
        }
      />
      <Column isFlexible justify="center">
        {permission === 'denied' && (
          <CameraDenied reason={t('fieldWork.photos.deniedReason')} />
        )}
        {hasFailed && (
          <EmptyState
            icon={CameraOff}
            tone="neutral"
            title={t('scanner.failedTitle')}
            guidance={t('fieldWork.photos.failedGuidance')}
            action={{
              label: t('actions.retry'),
              onPress: () => setHasFailed(false),
            }}
          />
        )}
        {isLive && (
          <Viewfinder>
            <PhotoView
              ref={cameraRef}
              style={StyleSheet.absoluteFill}
              isActive={isFocused}
              isTorchOn={isTorchOn}
              onError={() => setHasFailed(true)}
            />
          </Viewfinder>
        )}
      </Column>
      <Controls>
        <Column isFlexible align="flex-start">
          {lastPhoto && (
            <LastPhoto
              aria-label={t('fieldWork.photos.openLast')}
              onPress={() =>
                navigation.navigate('PhotoViewer', {
                  ...target,
                  initialIndex: photos.length - 1,
                })
              }
            >
              <PhotoThumbnail photo={lastPhoto} />
            </LastPhoto>
          )}
        </Column>
        {isLive && (
          <Shutter
            aria-label={t('fieldWork.photos.take')}
            disabled={isCapturing}
            onPress={capturePhoto}
          >
            <ShutterDisc $isCapturing={isCapturing} />
          </Shutter>
        )}
        <Column isFlexible align="flex-end">
          <Button
            variant="secondary"
            isCompact
            label={t('actions.done')}
            onPress={() => navigation.goBack()}
          />
        </Column>
      </Controls>
    </DarkScreen>
  );
}

// The proportions of the photo, so that the view shows what is captured.
const Viewfinder = styled.View`
  width: 100%;
  max-height: 100%;
  aspect-ratio: 0.75;
  overflow: hidden;
`;

const Controls = styled(Row)`
  padding: ${({ theme }) => theme.spacing.xl}px
    ${({ theme }) => theme.spacing.lg}px;
`;

const LastPhoto = styled(Touchable)`
  width: ${({ theme }) => theme.size.button}px;
`;

const Shutter = styled(Touchable)`
  width: 76px;
  height: 76px;
  padding: ${({ theme }) => theme.spacing.xs}px;
  border: 4px solid ${({ theme }) => theme.colors.text};
  border-radius: ${({ theme }) => theme.radius.pill}px;
`;

const ShutterDisc = styled.View<{ $isCapturing: boolean }>`
  flex: 1;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme: { colors }, $isCapturing }) =>
    $isCapturing ? colors.outline : colors.text};
`;
