import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../auth/useFormatter';
import { ReadOnlyNotice } from '../../../components/stores/ReadOnlyNotice';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Notice } from '../../../components/ui/Notice';
import { ScrollContent } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import type { OrderDetail } from '../../../http/generated';
import { useCanEditOrder } from '../useCanEditOrder';
import { UnsavedDraftCard, useReportDraft } from './ReportDraft';
import { ReportEditor } from './ReportEditor';

export function ReportTab({ order }: { order: OrderDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter(order.storeId);
  const draft = useReportDraft(order.id);
  const { text, locked, lockedAt, lockedBy } = order.report;

  if (useCanEditOrder(order) && !locked) {
    return (
      <ScrollContent>
        {draft.isLoaded && <ReportEditor order={order} draft={draft} />}
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      <ReadOnlyNotice storeId={order.storeId} />
      {lockedAt && (
        <Notice
          tone="success"
          icon={Lock}
          text={t('report.lockedBy', {
            name: lockedBy?.name,
            time: formatDateTime(lockedAt),
          })}
        />
      )}
      {text ? (
        <Card>
          <Text variant="section" role="heading">
            {t('report.title')}
          </Text>
          <Text selectable>{text}</Text>
        </Card>
      ) : (
        <EmptyState
          icon={FileText}
          tone="neutral"
          title={t('report.emptyTitle')}
          guidance={t('report.emptyGuidance')}
        />
      )}
      {draft.value?.text !== text && <UnsavedDraftCard draft={draft} />}
    </ScrollContent>
  );
}
