import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListedCount } from '../../../api/counts/hooks';
import { useFormatter } from '../../../auth/useFormatter';
import { PendingBadge } from '../../../components/StatusBadge';
import { useConsolidatedStoreName } from '../../../components/stores/ReadOnlyNotice';
import { Badge } from '../../../components/ui/Badge';
import { TouchableCard } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/Icon';
import { Column, Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';

function CountListItem({ count }: { count: ListedCount }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatter();
  const storeName = useConsolidatedStoreName(count.storeId);
  const productCount = t('counts.productCount', { count: count.lineCount });
  return (
    <TouchableCard
      onPress={() => navigation.navigate('CountDetail', { countId: count.id })}
    >
      <Row gap="md">
        <IconTile icon={ClipboardList} tone="accent" />
        <Column isFlexible gap="xs">
          <Row isWrapping justify="space-between" gap="xs">
            <Text variant="value">{formatDateTime(count.submittedAt)}</Text>
            {count.isPending ? (
              <PendingBadge />
            ) : (
              <DifferenceBadge differenceCount={count.differenceCount} />
            )}
          </Row>
          <Text variant="secondary">
            {[storeName, count.userName, productCount]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Column>
      </Row>
    </TouchableCard>
  );
}

function DifferenceBadge({
  differenceCount: count,
}: {
  differenceCount: number;
}): ReactNode {
  const { t } = useTranslation();
  return count === 0 ? (
    <Badge tone="success" label={t('counts.noDifferences')} />
  ) : (
    <Badge tone="warning" label={t('counts.differenceCount', { count })} />
  );
}

export function renderCountListItem(count: ListedCount): ReactElement {
  return <CountListItem count={count} />;
}
