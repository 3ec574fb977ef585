import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { OrderTarget } from '../../api/orders/orderMutation';
import { useOrderPhotos } from '../../api/photos/hooks';
import { uploadPhotoMutation } from '../../api/photos/mutations';
import { useSubmitMutation } from '../../api/useSubmitMutation';
import { useAccount, useStoreSelection } from '../../auth/session';
import { useConnection } from '../../offline/contexts';
import type { TemporaryImage } from '../../platform/files';
import { usePlatform } from '../../platform/services';
import { useToast } from '../ui/Toast';

const MAX_ORDER_PHOTO_COUNT = 200;
const MAX_PICKED_COUNT = 20;

interface PhotoActions {
  /** Each action shows its own failure as a toast. */
  takePhoto(capture: () => Promise<TemporaryImage>): Promise<void>;
  pickPhotos(): Promise<void>;
}

export function useAddPhotos({
  orderId,
  orderLabel,
}: OrderTarget): PhotoActions {
  const { t } = useTranslation();
  const { files, gallery } = usePlatform();
  const { name: userName } = useAccount();
  const { storeId } = useStoreSelection();
  const { clock } = useConnection();
  const submitMutation = useSubmitMutation();
  const showToast = useToast();
  const remainingCount =
    MAX_ORDER_PHOTO_COUNT - (useOrderPhotos(orderId).data?.length ?? 0);

  async function enqueueImage(image: TemporaryImage): Promise<void> {
    const fileName = await files.saveImage(image);
    try {
      await submitMutation(uploadPhotoMutation, {
        orderId,
        orderLabel,
        photoId: createUuid(),
        fileName,
        storeId,
        userName,
        takenAt: clock.getCurrentTime().toISOString(),
      });
    } catch (error) {
      await files.deleteFile(fileName);
      throw error;
    }
  }

  async function addImages(
    getImages: () => Promise<TemporaryImage[]>,
    failureText: string,
  ): Promise<void> {
    if (remainingCount <= 0) {
      showToast({
        tone: 'warning',
        text: t('fieldWork.photos.limitReached', {
          limit: MAX_ORDER_PHOTO_COUNT,
        }),
      });
      return;
    }
    const images = await getImages().catch(() => {
      showToast({ tone: 'danger', text: failureText });
      return [];
    });
    try {
      for (const image of images) {
        await enqueueImage(image);
      }
    } catch {
      showToast({ tone: 'danger', text: t('problems.storage_full') });
    }
  }

  return {
    takePhoto: capture =>
      addImages(
        async () => [await capture()],
        t('fieldWork.photos.captureFailed'),
      ),
    pickPhotos: () =>
      addImages(
        () => gallery.pickImages(Math.min(remainingCount, MAX_PICKED_COUNT)),
        t('fieldWork.photos.pickFailed'),
      ),
  };
}
