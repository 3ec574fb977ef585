import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../auth/useFormatter';
import { formatChange } from '../../../components/stock/formatChange';
import { Badge } from '../../../components/ui/Badge';
import { SummaryCard } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import {
  calculateDifference,
  changesBalance,
  sortLinesForReview,
  type CountLine,
} from '../../../domain/counts';
import { LineList } from './LineList';

interface DifferenceListProps {
  lines: CountLine[];
  notice?: ReactNode;
}

/** A count's totals, then its lines against the expected balances, differences first. */
export function DifferenceList({
  lines,
  notice,
}: DifferenceListProps): ReactNode {
  const { t } = useTranslation();
  const sortedLines = useMemo(() => sortLinesForReview(lines), [lines]);
  const differenceCount = lines.filter(changesBalance).length;
  return (
    <LineList
      lines={sortedLines}
      renderLine={line => <DifferenceRow line={line} />}
      header={
        <>
          <SummaryCard>
            <Text variant="secondary" color="onSummary">
              {t('counts.countedProductCount', { count: lines.length })}
            </Text>
            <Text variant="screenTitle" color="onSummary">
              {differenceCount === 0
                ? t('counts.noDifferences')
                : t('counts.differenceCount', { count: differenceCount })}
            </Text>
          </SummaryCard>
          {notice}
          {lines.some(line => line.isSuperseded) && (
            <Notice text={t('counts.supersededNotice')} />
          )}
        </>
      }
    />
  );
}

function DifferenceRow({ line }: { line: CountLine }): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  return (
    <ListRow
      title={line.name}
      subtitle={t('counts.expectedAndCounted', {
        expected: formatQuantity(line.expected),
        counted: formatQuantity(line.counted),
      })}
      trailing={<LineResult line={line} />}
    />
  );
}

function LineResult({ line }: { line: CountLine }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const difference = calculateDifference(line);
  if (line.isSuperseded) {
    return <Badge tone="neutral" label={t('counts.superseded')} />;
  }
  if (difference === 0) {
    return <Badge tone="success" label={t('counts.matches')} />;
  }
  return (
    <Text variant="section" color={difference < 0 ? 'error' : 'success'}>
      {formatChange(difference, formatter)}
    </Text>
  );
}
