import Camera from 'lucide-react-native/icons/camera';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeMutation } from '../../../api/syncActions';
import { uploadProgress } from '../../../api/uploadProgress';
import { useFormatter } from '../../../auth/useFormatter';
import { StatusBadge } from '../../../components/StatusBadge';
import { IconTile } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Column } from '../../../components/ui/Stack';
import type { QueueEntry } from '../../../offline/mutation';
import { useObservable } from '../../../state/Observable';

export function WaitingMutationRow({
  entry,
}: {
  entry: QueueEntry;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter(entry.storeId);
  const progress = useObservable(uploadProgress)[entry.id];
  const status = entry.state === 'blocked' ? 'blocked' : 'pending';
  return (
    <Column>
      <ListRow
        leading={
          <IconTile icon={entry.lane === 'upload' ? Camera : CloudUpload} />
        }
        title={describeMutation(entry, t, formatter).title}
        subtitle={
          status === 'blocked'
            ? t('sync.blockedDetail')
            : formatter.formatDateTime(entry.occurredAt)
        }
        trailing={
          <StatusBadge
            status={status}
            label={t(status === 'blocked' ? 'sync.blocked' : 'offline.pending')}
          />
        }
      />
      {progress !== undefined && (
        <ProgressBar progress={progress} label={t('sync.uploading')} />
      )}
    </Column>
  );
}
