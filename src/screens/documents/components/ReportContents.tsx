import FileText from 'lucide-react-native/icons/file-text';
import Package from 'lucide-react-native/icons/package';
import PenLine from 'lucide-react-native/icons/pen-line';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderTime } from '../../../api/timeEntries/hooks';
import type { QueryState } from '../../../api/useStoreQuery';
import { useFormatter } from '../../../auth/useFormatter';
import { RowCard } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { findAcceptanceSignature } from '../../../documents/serviceReport';
import type { OrderDetail, SignatureRead } from '../../../http/generated';
import { formatDuration } from '../../../i18n/formatDuration';

interface ReportContentsProps {
  order: OrderDetail;
  time: QueryState<OrderTime>;
  signatures: QueryState<SignatureRead[]>;
}

/** Says what the PDF will hold, and what it will lack. */
export function ReportContents({
  order,
  time,
  signatures,
}: ReportContentsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { report } = order;
  const totalMinutes = time.data?.totalMinutes;

  function describeAbsence(
    { data, error }: QueryState<unknown>,
    emptyText: string,
  ): string {
    if (data) {
      return emptyText;
    }
    return t(error ? 'documents.report.notLoaded' : 'states.loading');
  }

  const rows = [
    {
      title: t('report.title'),
      icon: FileText,
      text:
        report.text &&
        t(
          report.locked
            ? 'documents.report.locked'
            : 'documents.report.notLocked',
        ),
      absenceText: t('documents.report.none'),
    },
    {
      title: t('items.title'),
      icon: Package,
      text: order.items.length > 0 && formatMoney(order.totalCents),
      absenceText: t('documents.report.none'),
    },
    {
      title: t('documents.report.hours'),
      icon: Timer,
      text: totalMinutes && formatDuration(totalMinutes, t),
      absenceText: describeAbsence(time, t('documents.report.none')),
    },
    {
      title: t('documents.signature'),
      icon: PenLine,
      text: findAcceptanceSignature(signatures.data ?? [])?.signerName,
      absenceText: describeAbsence(signatures, t('documents.report.notSigned')),
    },
  ];
  return (
    <RowCard>
      {rows.map(({ title, icon, text, absenceText }) => (
        <ListRow
          key={title}
          title={title}
          subtitle={text || absenceText}
          leading={<IconTile icon={icon} tone={text ? 'info' : 'neutral'} />}
        />
      ))}
    </RowCard>
  );
}
