import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/services';
import { useRunAction } from '../errors';
import { EmptyState } from '../ui/EmptyState';

/** `reason` tells the user what this screen needs the camera for. */
export function CameraDenied({ reason }: { reason: string }): ReactNode {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  const runAction = useRunAction();
  return (
    <EmptyState
      icon={CameraOff}
      tone="warning"
      title={t('scanner.deniedTitle')}
      guidance={reason}
      action={{
        label: t('actions.openSettings'),
        onPress: () => runAction(() => permissions.openSettings()),
      }}
    />
  );
}
