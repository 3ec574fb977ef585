import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../theme/themes';
import { Badge } from './ui/Badge';

/** The one tone map, for the statuses and priorities of every kind of record. */
const STATUS_TONES = {
  neutral: [
    'open',
    'draft',
    'delivered',
    'low',
    'normal',
    'pending',
    'closed',
    'scheduled',
    'void',
    'blocked',
  ],
  info: ['in_repair', 'sent', 'checked_in'],
  warning: [
    'awaiting_part',
    'partial',
    'high',
    'low_stock',
    'expired',
    'client_absent',
    'rescheduled',
  ],
  success: ['ready', 'approved', 'paid', 'done', 'converted'],
  danger: ['urgent', 'overdue', 'refused', 'cancelled', 'stalled'],
} as const;

export type Status = (typeof STATUS_TONES)[keyof typeof STATUS_TONES][number];

export function getStatusTone(status: Status): Tone {
  const entries = Object.entries(STATUS_TONES) as Array<
    [Tone, readonly Status[]]
  >;
  return (
    entries.find(([, statuses]) => statuses.includes(status))?.[0] ?? 'neutral'
  );
}

export function StatusBadge({
  status,
  ...props
}: { status: Status } & Omit<ComponentProps<typeof Badge>, 'tone'>): ReactNode {
  return <Badge tone={getStatusTone(status)} {...props} />;
}

/** Marks a record whose changes are still in the queue. */
export function PendingBadge(): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusBadge
      status="pending"
      icon={CloudOff}
      label={t('offline.pending')}
    />
  );
}
