import { useNavigation } from '@react-navigation/native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../auth/useFormatter';
import { isOutstanding } from '../../domain/financeEntries';
import { capitalizeText, joinTexts } from '../../domain/texts';
import type {
  EntryKind,
  EntryStatus,
  FinanceEntryRead,
} from '../../http/generated';
import { StatusBadge } from '../StatusBadge';
import { useConsolidatedStoreName } from '../stores/ReadOnlyNotice';
import { IconTile } from '../ui/Icon';
import { AmountRow, SingleRowCard } from './AmountRow';
import { getEntryDescription, getEntryHeading } from './entryTexts';

export function EntryKindTile({ kind }: { kind: EntryKind }): ReactNode {
  return kind === 'receivable' ? (
    <IconTile icon={ArrowDownLeft} tone="success" />
  ) : (
    <IconTile icon={ArrowUpRight} tone="danger" />
  );
}

export function EntryStatusBadge({
  status,
}: {
  status: EntryStatus;
}): ReactNode {
  const { t } = useTranslation();
  return <StatusBadge status={status} label={t(`finance.status.${status}`)} />;
}

interface EntryRowProps {
  entry: FinanceEntryRead;
  /** For a screen that already names the client. */
  hidesParty?: boolean;
  /** For a list of one day. */
  hidesDueDate?: boolean;
}

/** Shows what remains of an outstanding entry, and the full amount of any other. */
export const EntryRow = memo(function EntryRowContent({
  entry,
  hidesParty,
  hidesDueDate,
}: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatRelativeDay } = useFormatter(entry.storeId);
  const storeName = useConsolidatedStoreName(entry.storeId);
  const heading = hidesParty
    ? { title: getEntryDescription(t, entry) }
    : getEntryHeading(t, entry);
  const isPartlyPaid = isOutstanding(entry) && entry.paidCents > 0;
  return (
    <AmountRow
      title={heading.title}
      subtitle={joinTexts([
        !hidesDueDate && capitalizeText(formatRelativeDay(entry.dueDate)),
        heading.subtitle,
        isPartlyPaid &&
          t('finance.paidSoFar', { amount: formatMoney(entry.paidCents) }),
        storeName,
      ])}
      leading={<EntryKindTile kind={entry.kind} />}
      cents={isOutstanding(entry) ? entry.remainingCents : entry.amountCents}
      isCancelled={entry.status === 'void'}
      badge={<EntryStatusBadge status={entry.status} />}
      onPress={() => navigation.navigate('FinanceEntry', { entryId: entry.id })}
    />
  );
});

export function renderEntryCard(entry: FinanceEntryRead): ReactElement {
  return (
    <SingleRowCard>
      <EntryRow entry={entry} />
    </SingleRowCard>
  );
}
