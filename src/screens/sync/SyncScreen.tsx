import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { Screen, ScrollContent } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { TopBar } from '../../components/ui/TopBar';
import {
  useIsOnline,
  useOfflineStore,
  useQueueEntries,
} from '../../offline/contexts';
import { FailedMutationCard } from './components/FailedMutationCard';
import { WaitingMutationRow } from './components/WaitingMutationRow';

// Each synced mutation re-renders the rows, so a long queue shows only its head.
const MAX_WAITING_ROW_COUNT = 50;

export function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  const { queue } = useOfflineStore();
  const isOnline = useIsOnline();
  const entries = useQueueEntries();
  const failed = entries.filter(entry => entry.status !== 'pending');
  const waiting = entries.filter(entry => entry.status === 'pending');
  const subtitle = [
    failed.length > 0 && t('sync.failedCount', { count: failed.length }),
    waiting.length > 0 && t('sync.waitingCount', { amount: waiting.length }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Screen>
      <TopBar title={t('modules.Sync')} subtitle={subtitle} />
      <ScrollContent>
        {!isOnline && (
          <Notice tone="neutral" icon={CloudOff} text={t('sync.offline')} />
        )}
        {failed.map(entry => (
          <FailedMutationCard key={entry.id} entry={entry} />
        ))}
        {waiting.length > 0 && (
          <Section
            title={t('sync.waiting')}
            action={
              isOnline
                ? { label: t('sync.syncNow'), onPress: () => queue.retryNow() }
                : undefined
            }
          >
            <RowCard>
              {waiting.slice(0, MAX_WAITING_ROW_COUNT).map(entry => (
                <WaitingMutationRow key={entry.id} entry={entry} />
              ))}
            </RowCard>
            {waiting.length > MAX_WAITING_ROW_COUNT && (
              <Text variant="secondary" align="center">
                {t('sync.andMore', {
                  amount: waiting.length - MAX_WAITING_ROW_COUNT,
                })}
              </Text>
            )}
          </Section>
        )}
        {entries.length === 0 && (
          <EmptyState
            icon={CloudCheck}
            tone="success"
            title={t('sync.doneTitle')}
            guidance={t('sync.doneGuidance')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
