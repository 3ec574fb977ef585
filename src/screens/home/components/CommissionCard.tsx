import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../auth/useFormatter';
import { RowCard } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Text } from '../../../components/ui/Text';
import type { CommissionSummary } from '../../../http/generated';

export function CommissionCard({
  commission,
}: {
  commission: CommissionSummary;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatDay } = useFormatter();
  return (
    <RowCard>
      <ListRow
        leading={<IconTile icon={HandCoins} tone="success" />}
        title={t('home.commission', {
          month: formatDay(`${commission.month}-01`, { month: 'long' }),
        })}
        subtitle={t('home.commissionDetail', {
          amount: formatMoney(commission.salesCents),
        })}
        trailing={
          <Text variant="section">
            {formatMoney(commission.commissionCents)}
          </Text>
        }
        onPress={() => navigation.navigate('Reports', { tab: 'commission' })}
      />
    </RowCard>
  );
}
