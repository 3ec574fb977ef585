import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderActivity } from '../../../api/orders/hooks';
import { useFormatter } from '../../../auth/useFormatter';
import { ActivityRow } from '../../../components/ActivityRow';
import { Section } from '../../../components/ui/Section';
import type {
  ActivityRead,
  OrderChanges,
  OrderSummary,
} from '../../../http/generated';
import type { Formatter } from '../../../i18n/formatter';
import { ACTIVITY_ICONS, STATUS_ICONS } from './orderIcons';

function describeActivity(
  { kind, details }: ActivityRead,
  t: TFunction,
  formatter: Formatter,
): string {
  return t(`orders.activity.${kind}`, {
    ...details,
    qty: formatter.formatQuantity(details.qty ?? 0),
    status: details.status && t(`orders.status.${details.status}`),
    fields: details.fields
      ?.map(field => t(`orders.fields.${field as keyof OrderChanges}`))
      .join(', '),
  });
}

export function OrderActivity({ order }: { order: OrderSummary }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter(order.storeId);
  const activities = useOrderActivity(order.id);
  if (activities.length === 0) {
    return null;
  }
  return (
    <Section title={t('orders.activityTitle')}>
      {activities.map(activity => (
        <ActivityRow
          key={activity.id}
          icon={
            activity.details.status
              ? STATUS_ICONS[activity.details.status]
              : ACTIVITY_ICONS[activity.kind]
          }
          title={describeActivity(activity, t, formatter)}
          subtitle={`${activity.user.name} · ${formatter.formatDateTime(
            activity.occurredAt,
          )}`}
        />
      ))}
    </Section>
  );
}
