import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../auth/useFormatter';
import { getLocalDay } from '../../domain/dates';
import type { EarlierRepair } from '../../http/generated';
import { StatusBadge } from '../StatusBadge';
import { ListRow } from '../ui/ListRow';

/** One order in the history of a piece of equipment. */
export function RepairRow({ repair }: { repair: EarlierRepair }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDay, formatMoney, timeZone } = useFormatter(
    repair.storeId,
  );
  const day = formatRelativeDay(getLocalDay(repair.createdAt, timeZone));
  const charge = repair.warrantyOrderId
    ? t('warranty.return')
    : formatMoney(repair.totalCents);
  return (
    <ListRow
      title={`#${repair.number} · ${repair.fault}`}
      subtitle={`${day} · ${charge}`}
      trailing={
        <StatusBadge
          status={repair.status}
          label={t(`orders.status.${repair.status}`)}
        />
      }
      onPress={() => navigation.navigate('OrderDetail', { orderId: repair.id })}
    />
  );
}
