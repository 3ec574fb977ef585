import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImageOff from 'lucide-react-native/icons/image-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import { useOrderPhotos } from '../../api/photos/hooks';
import {
  captionPhotoMutation,
  deletePhotoMutation,
} from '../../api/photos/mutations';
import type { Photo } from '../../api/photos/queries';
import { useSubmitMutation } from '../../api/useSubmitMutation';
import { useStoreSelection } from '../../auth/session';
import { useFormatter } from '../../auth/useFormatter';
import { useRunAction } from '../../components/errors';
import { CaptionForm } from '../../components/photos/CaptionForm';
import { DarkScreen } from '../../components/photos/DarkScreen';
import { PhotoPager } from '../../components/photos/PhotoPager';
import { UploadStatus } from '../../components/photos/UploadStatus';
import { Button } from '../../components/ui/Button';
import { useConfirmation } from '../../components/ui/Confirmation';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Sheet } from '../../components/ui/Sheet';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { TopBar } from '../../components/ui/TopBar';
import { useToggle } from '../../state/useToggle';
import type { ScreenProps } from '../../types/routes';

export function PhotoViewerScreen({
  route,
  navigation,
}: ScreenProps<'PhotoViewer'>): ReactNode {
  const { initialIndex, ...target } = route.params;
  const { t } = useTranslation();
  const { isConsolidated } = useStoreSelection();
  const submitMutation = useSubmitMutation();
  const requestConfirmation = useConfirmation();
  const runAction = useRunAction();
  const captionSheet = useToggle();
  const photos = useOrderPhotos(target.orderId).data ?? [];
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  // The sheet keeps its own photo, since a refetch can shift the list while it is open.
  const [captionedPhoto, setCaptionedPhoto] = useState<Photo>();
  const index = Math.max(Math.min(selectedIndex, photos.length - 1), 0);
  const photo = photos[index];
  const { formatDateTime } = useFormatter(photo?.storeId);

  async function deletePhoto(photoId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: Trash,
      title: t('fieldWork.photos.deleteTitle'),
      message: t('fieldWork.photos.deleteMessage'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await submitMutation(deletePhotoMutation, { ...target, photoId });
      if (photos.length === 1) {
        navigation.goBack();
      }
    }
  }

  async function saveCaption(
    { id: photoId, caption: expectedCaption }: Photo,
    caption: string | null,
  ): Promise<void> {
    if (caption !== expectedCaption) {
      await submitMutation(captionPhotoMutation, {
        ...target,
        photoId,
        caption,
        expectedCaption,
      });
    }
    captionSheet.close();
  }

  if (!photo) {
    return (
      <DarkScreen>
        <TopBar kind="form" title={t('orders.tabs.photos')} />
        <EmptyState
          icon={ImageOff}
          tone="neutral"
          title={t('states.notFoundTitle')}
          guidance={t('states.notFound')}
        />
      </DarkScreen>
    );
  }
  return (
    <>
      <DarkScreen>
        <TopBar
          kind="form"
          title={t('fieldWork.photos.position', {
            position: index + 1,
            total: photos.length,
          })}
          subtitle={`${photo.userName} · ${formatDateTime(photo.takenAt)}`}
          trailing={
            !isConsolidated && (
              <IconButton
                icon={Trash}
                label={t('fieldWork.photos.delete')}
                onPress={() => runAction(() => deletePhoto(photo.id))}
              />
            )
          }
        />
        <PhotoPager
          photos={photos}
          index={index}
          onIndexChange={setSelectedIndex}
        />
        <Panel>
          <Row justify="center" isWrapping>
            <Text
              color={photo.caption ? 'text' : 'secondaryText'}
              align="center"
            >
              {photo.caption ?? t('fieldWork.photos.noCaption')}
            </Text>
            {photo.upload && (
              <UploadStatus mutationId={photo.upload.mutationId} />
            )}
          </Row>
          <Row justify="space-between">
            {photos.length > 1 && (
              <IconButton
                icon={ChevronLeft}
                label={t('fieldWork.photos.previous')}
                onPress={() =>
                  setSelectedIndex((index + photos.length - 1) % photos.length)
                }
              />
            )}
            {!isConsolidated && (
              <Button
                variant="secondary"
                isCompact
                isFlexible
                icon={Pencil}
                label={t(
                  photo.caption
                    ? 'fieldWork.photos.editCaption'
                    : 'fieldWork.photos.addCaption',
                )}
                onPress={() => {
                  setCaptionedPhoto(photo);
                  captionSheet.open();
                }}
              />
            )}
            {photos.length > 1 && (
              <IconButton
                icon={ChevronRight}
                label={t('fieldWork.photos.next')}
                onPress={() => setSelectedIndex((index + 1) % photos.length)}
              />
            )}
          </Row>
        </Panel>
      </DarkScreen>
      {captionedPhoto && (
        <Sheet
          isOpen={captionSheet.isOpen}
          onClose={captionSheet.close}
          title={t('fieldWork.photos.captionTitle')}
        >
          <CaptionForm
            caption={captionedPhoto.caption}
            onSubmit={caption => saveCaption(captionedPhoto, caption)}
          />
        </Sheet>
      )}
    </>
  );
}

const Panel = styled.View`
  gap: ${({ theme }) => theme.spacing.md}px;
  padding: ${({ theme }) => theme.spacing.lg}px;
`;
