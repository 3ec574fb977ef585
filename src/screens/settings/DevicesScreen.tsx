import Globe from 'lucide-react-native/icons/globe';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevices, useRevokeDevice } from '../../api/auth/devices';
import { useAccount } from '../../auth/session';
import { useFormatter } from '../../auth/useFormatter';
import { AppScreen } from '../../components/AppScreen';
import { useRunAction } from '../../components/errors';
import { QueryView } from '../../components/QueryView';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { RowCard } from '../../components/ui/Card';
import { useConfirmation } from '../../components/ui/Confirmation';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { ScrollContent } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import type { DeviceRead } from '../../http/generated';

const PLATFORM_NAMES: Record<string, string> = {
  ios: 'iOS',
  android: 'Android',
  web: 'Web',
};

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const query = useDevices();
  return (
    <AppScreen title={t('devices.title')}>
      <QueryView query={query}>
        {devices => {
          // The user's own devices come first; only an owner has the others.
          const namesByUserId = new Map([
            [account.id, ''],
            ...devices.map(({ user }): [string, string] => [
              user.id,
              user.name,
            ]),
          ]);
          return (
            <ScrollContent onRefresh={query.refetch}>
              {[...namesByUserId].map(([userId, name]) => (
                <Section
                  key={userId}
                  title={userId === account.id ? t('devices.mine') : name}
                >
                  <RowCard>
                    {devices
                      .filter(device => device.user.id === userId)
                      .map(device => (
                        <DeviceRow key={device.id} device={device} />
                      ))}
                  </RowCard>
                </Section>
              ))}
            </ScrollContent>
          );
        }}
      </QueryView>
    </AppScreen>
  );
}

function DeviceRow({ device }: { device: DeviceRead }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const revokeDevice = useRevokeDevice();
  const requestConfirmation = useConfirmation();
  const runAction = useRunAction();
  const { label, platform } = device;

  async function confirmAndRevoke(): Promise<void> {
    const confirmation = {
      icon: Smartphone,
      title: t('devices.revokeTitle', { label }),
      message: t('devices.revokeMessage'),
      confirmLabel: t('devices.revoke'),
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation)) {
      await runAction(() => revokeDevice(device.id));
    }
  }

  return (
    <ListRow
      leading={
        <IconTile
          icon={platform === 'web' ? Globe : Smartphone}
          tone={device.isCurrent ? 'info' : 'neutral'}
        />
      }
      title={label}
      subtitle={`${PLATFORM_NAMES[platform] ?? platform}\n${t(
        'devices.lastSeen',
        { time: formatDateTime(device.lastSeenAt) },
      )}`}
      trailing={
        device.isCurrent ? (
          <Badge tone="info" label={t('devices.thisDevice')} />
        ) : (
          <Button
            variant="danger"
            isCompact
            label={t('devices.revoke')}
            accessibilityLabel={t('devices.revokeLabel', { label })}
            onPress={confirmAndRevoke}
          />
        )
      }
    />
  );
}
