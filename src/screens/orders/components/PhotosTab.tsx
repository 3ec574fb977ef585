import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import styled, { useTheme } from 'styled-components/native/core';
import { createOrderTarget } from '../../../api/orders/orderMutation';
import { useOrderPhotos } from '../../../api/photos/hooks';
import { useStoreSelection } from '../../../auth/session';
import {
  PHOTO_COLUMN_COUNT,
  PhotoTile,
} from '../../../components/photos/PhotoTile';
import { useAddPhotos } from '../../../components/photos/useAddPhotos';
import { QueryView } from '../../../components/QueryView';
import { ReadOnlyNotice } from '../../../components/stores/ReadOnlyNotice';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import {
  useContentPadding,
  useRefreshControl,
} from '../../../components/ui/Screen';
import { Row } from '../../../components/ui/Stack';
import type { OrderDetail } from '../../../http/generated';

export function PhotosTab({ order }: { order: OrderDetail }): ReactNode {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const navigation = useNavigation();
  const { isConsolidated } = useStoreSelection();
  const target = createOrderTarget(order);
  const query = useOrderPhotos(order.id);
  const { pickPhotos } = useAddPhotos(target);

  return (
    <FlatList
      data={query.data}
      numColumns={PHOTO_COLUMN_COUNT}
      keyExtractor={photo => photo.id}
      refreshControl={useRefreshControl(query.refetch)}
      // Each tile adds its own side padding to the gutter.
      contentContainerStyle={{
        ...useContentPadding(),
        paddingHorizontal: spacing.md,
      }}
      renderItem={({ item, index }) => (
        <PhotoTile
          photo={item}
          onPress={() =>
            navigation.navigate('PhotoViewer', {
              ...target,
              initialIndex: index,
            })
          }
        />
      )}
      ListHeaderComponent={
        <Inset>
          <ReadOnlyNotice storeId={order.storeId} />
          {!isConsolidated && (
            <Card>
              <Row>
                <Button
                  variant="tinted"
                  isCompact
                  isFlexible
                  icon={Camera}
                  label={t('fieldWork.photos.camera')}
                  onPress={() => navigation.navigate('TakePhoto', target)}
                />
                <Button
                  variant="tinted"
                  isCompact
                  isFlexible
                  icon={Images}
                  label={t('fieldWork.photos.gallery')}
                  onPress={pickPhotos}
                />
              </Row>
            </Card>
          )}
        </Inset>
      }
      ListEmptyComponent={
        <QueryView query={query} skeleton={<GridSkeleton />}>
          {() => (
            <EmptyState
              icon={Images}
              title={t('fieldWork.photos.emptyTitle')}
              guidance={t(
                isConsolidated
                  ? 'fieldWork.photos.emptyReadOnly'
                  : 'fieldWork.photos.emptyGuidance',
              )}
            />
          )}
        </QueryView>
      }
    />
  );
}

function GridSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Inset accessible role="progressbar" aria-label={t('states.loading')}>
      <Row>
        {Array.from({ length: PHOTO_COLUMN_COUNT }, (_tile, index) => (
          <SkeletonTile key={index} />
        ))}
      </Row>
    </Inset>
  );
}

const Inset = styled.View`
  padding: 0 ${({ theme }) => theme.spacing.xs}px
    ${({ theme }) => theme.spacing.md}px;
`;

const SkeletonTile = styled.View`
  flex: 1;
  aspect-ratio: 1;
  border-radius: ${({ theme }) => theme.radius.field}px;
  background-color: ${({ theme }) => theme.colors.skeleton};
`;
