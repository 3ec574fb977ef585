import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import styled from 'styled-components/native/core';
import { uploadPhotoMutation } from '../../../api/photos/mutations';
import { PhotoThumbnail } from '../../../components/photos/PhotoThumbnail';
import { IconTile } from '../../../components/ui/Icon';
import type { QueueEntry } from '../../../offline/mutation';

type UploadPayload = Parameters<typeof uploadPhotoMutation.apply>[1];

/** The thumbnail of a refused photo, or a warning icon for any other mutation. */
export function FailedMutationPreview({
  entry,
}: {
  entry: QueueEntry;
}): ReactNode {
  if (entry.type !== uploadPhotoMutation.type) {
    return (
      <IconTile
        icon={TriangleAlert}
        tone={entry.state === 'conflict' ? 'warning' : 'danger'}
      />
    );
  }
  const [photo] = uploadPhotoMutation.apply(
    [],
    entry.payload as UploadPayload,
    entry.id,
  );
  return (
    <ThumbnailFrame>{photo && <PhotoThumbnail photo={photo} />}</ThumbnailFrame>
  );
}

const ThumbnailFrame = styled.View`
  width: 72px;
`;
