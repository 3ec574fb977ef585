import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import type { Photo } from '../../api/photos/queries';
import { useFormatter } from '../../auth/useFormatter';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PhotoThumbnail } from './PhotoThumbnail';
import { UploadStatus } from './UploadStatus';

export function PhotoTile({
  photo,
  onPress,
}: {
  photo: Photo;
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter(photo.storeId);
  const description = photo.caption ?? formatDateTime(photo.takenAt);
  return (
    <Tile
      aria-label={t(
        photo.upload
          ? 'fieldWork.photos.pendingLabel'
          : 'fieldWork.photos.label',
        { description },
      )}
      onPress={onPress}
    >
      <PhotoThumbnail photo={photo} />
      <Text
        variant="label"
        color={photo.caption ? 'text' : 'secondaryText'}
        numberOfLines={1}
      >
        {description}
      </Text>
      {photo.upload && (
        <Corner>
          <UploadStatus mutationId={photo.upload.mutationId} />
        </Corner>
      )}
    </Tile>
  );
}

export const PHOTO_COLUMN_COUNT = 3;

const Tile = styled(Touchable)`
  width: ${100 / PHOTO_COLUMN_COUNT}%;
  gap: ${({ theme }) => theme.spacing.xs}px;
  padding: 0 ${({ theme }) => theme.spacing.xs}px
    ${({ theme }) => theme.spacing.md}px;
`;

const Corner = styled.View`
  position: absolute;
  top: ${({ theme }) => theme.spacing.xs}px;
  left: ${({ theme }) => theme.spacing.sm}px;
  right: ${({ theme }) => theme.spacing.sm}px;
  align-items: flex-start;
`;
