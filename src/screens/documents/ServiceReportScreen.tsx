import ImageOff from 'lucide-react-native/icons/image-off';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrder } from '../../api/orders/hooks';
import { useLoadPhotoDataUri, useOrderPhotos } from '../../api/photos/hooks';
import type { Photo } from '../../api/photos/queries';
import { useOrderSignatures } from '../../api/signatures/hooks';
import { useOrderTime } from '../../api/timeEntries/hooks';
import { AppScreen } from '../../components/AppScreen';
import { useDocumentContext } from '../../components/documents/useDocumentContext';
import { useSharePdf } from '../../components/documents/useSharePdf';
import { useRunAction } from '../../components/errors';
import { QueryView } from '../../components/QueryView';
import { Button } from '../../components/ui/Button';
import { useConfirmation } from '../../components/ui/Confirmation';
import { Footer, ScrollContent } from '../../components/ui/Screen';
import {
  createServiceReport,
  type ReportPhoto,
} from '../../documents/serviceReport';
import { getOrderLabel } from '../../domain/orders';
import type { OrderDetail } from '../../http/generated';
import type { ScreenProps } from '../../types/routes';
import { PhotoSelection } from './components/PhotoSelection';
import { ReportContents } from './components/ReportContents';

export function ServiceReportScreen({
  route,
}: ScreenProps<'ServiceReport'>): ReactNode {
  const { t } = useTranslation();
  const query = useOrder(route.params.orderId);
  return (
    <AppScreen
      title={t('documents.report.title')}
      subtitle={
        query.data && `${t('orders.order')} ${getOrderLabel(query.data)}`
      }
    >
      <QueryView query={query}>
        {order => <ServiceReport order={order} />}
      </QueryView>
    </AppScreen>
  );
}

function ServiceReport({ order }: { order: OrderDetail }): ReactNode {
  const { t } = useTranslation();
  const context = useDocumentContext(order.storeId);
  const timeQuery = useOrderTime(order.id);
  // Partial hours would print too low a total, so they count as not loaded.
  const time = timeQuery.data?.isPartial
    ? { ...timeQuery, data: undefined }
    : timeQuery;
  const signatures = useOrderSignatures(order);
  const photos = useOrderPhotos(order.id);
  const loadPhotoDataUri = useLoadPhotoDataUri();
  const requestConfirmation = useConfirmation();
  const runAction = useRunAction();
  const sharePdf = useSharePdf();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const isLoading = [time, signatures].some(
    ({ data, error }) => !data && !error,
  );

  // A thumbnail prints at about 200 dpi in its third of the page.
  async function loadPhoto(photo: Photo): Promise<ReportPhoto> {
    return {
      dataUri: await loadPhotoDataUri(photo, 'thumbnail'),
      caption: photo.caption,
    };
  }

  function confirmMissingPhotos(count: number): Promise<boolean> {
    return requestConfirmation({
      title: t('documents.report.missingPhotosTitle'),
      message: t('documents.report.missingPhotos', { count }),
      confirmLabel: t('documents.report.shareAnyway'),
      icon: ImageOff,
    });
  }

  async function shareReport(): Promise<void> {
    const selectedPhotos = (photos.data ?? []).filter(({ id }) =>
      selectedIds.includes(id),
    );
    const results = await Promise.allSettled(selectedPhotos.map(loadPhoto));
    const loadedPhotos = results.flatMap(result =>
      result.status === 'fulfilled' ? [result.value] : [],
    );
    const missingCount = results.length - loadedPhotos.length;
    if (missingCount === 0 || (await confirmMissingPhotos(missingCount))) {
      const content = {
        order,
        timeTotals: time.data?.totals ?? [],
        photos: loadedPhotos,
        signatures: signatures.data ?? [],
      };
      await sharePdf(createServiceReport(content, context));
    }
  }

  return (
    <>
      <ScrollContent>
        <ReportContents order={order} time={time} signatures={signatures} />
        <PhotoSelection
          photos={photos}
          selectedIds={selectedIds}
          onChange={setSelectedIds}
        />
      </ScrollContent>
      <Footer>
        <Button
          isFlexible
          icon={Share2}
          isBusy={isLoading}
          label={t('documents.report.share')}
          onPress={() => runAction(shareReport)}
        />
      </Footer>
    </>
  );
}
