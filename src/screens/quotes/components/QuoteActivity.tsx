import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Replace from 'lucide-react-native/icons/replace';
import Share2 from 'lucide-react-native/icons/share-2';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../auth/useFormatter';
import { ActivityRow } from '../../../components/ActivityRow';
import { Section } from '../../../components/ui/Section';
import type { QuoteActivityKind, QuoteDetail } from '../../../http/generated';

const ACTIVITY_ICONS: Record<QuoteActivityKind, LucideIcon> = {
  created: FileText,
  edited: Pencil,
  sent: Share2,
  approved: Check,
  refused: X,
  order_created: Wrench,
  applied: Replace,
};

export function QuoteActivity({ quote }: { quote: QuoteDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter(quote.storeId);

  function describeActivity(kind: QuoteActivityKind): string {
    return kind === 'created' && quote.sourceOrderNumber !== null
      ? t('quotes.createdFromOrder', { number: quote.sourceOrderNumber })
      : t(`quotes.activity.${kind}`, { number: quote.orderNumber });
  }

  return (
    <Section title={t('orders.activityTitle')}>
      {quote.activity.map(({ id, kind, user, occurredAt }) => (
        <ActivityRow
          key={id}
          icon={ACTIVITY_ICONS[kind]}
          title={describeActivity(kind)}
          subtitle={`${user?.name ?? t('quotes.byClient')} · ${formatDateTime(
            occurredAt,
          )}`}
        />
      ))}
    </Section>
  );
}
