import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import { uploadProgress } from '../../api/uploadProgress';
import { PendingBadge } from '../StatusBadge';
import { ProgressBar } from '../ui/ProgressBar';

/** A progress bar while the upload runs, and the pending badge while it waits. */
export function UploadStatus({
  mutationId,
}: {
  mutationId: string;
}): ReactNode {
  const { t } = useTranslation();
  const fraction = useSyncExternalStore(
    uploadProgress.subscribe,
    () => uploadProgress.getValue()[mutationId],
  );
  return fraction === undefined ? (
    <PendingBadge />
  ) : (
    <ProgressPill>
      <ProgressBar
        progress={fraction}
        label={t('fieldWork.photos.uploading')}
      />
    </ProgressPill>
  );
}

const ProgressPill = styled.View`
  width: 76px;
  padding: ${({ theme }) => theme.spacing.sm}px;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
