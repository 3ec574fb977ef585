import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../auth/session';
import { useFormatter } from '../../../auth/useFormatter';
import { formatChange } from '../../../components/stock/formatChange';
import { useConsolidatedStoreName } from '../../../components/stores/ReadOnlyNotice';
import { IconTile } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Text } from '../../../components/ui/Text';
import type { MovementKind, MovementRead } from '../../../http/generated';

const MOVEMENT_ICONS: Record<MovementKind, LucideIcon> = {
  reservation: Wrench,
  return: Undo2,
  receipt: ArrowDownLeft,
  transfer: ArrowLeftRight,
  sale: ShoppingBag,
  count: ClipboardList,
};

function getMovementTitle(t: TFunction, movement: MovementRead): string {
  const { kind, qty, orderNumber, otherStoreName: store } = movement;
  switch (kind) {
    case 'reservation':
    case 'return':
      return orderNumber === null
        ? t(`stock.movement.${kind}`)
        : t(`stock.movement.${kind}ForOrder`, { orderNumber });
    case 'transfer':
      return t(qty < 0 ? 'stock.movement.sent' : 'stock.movement.arrived', {
        store,
      });
    case 'count':
      if (movement.isCompensation) {
        return t('stock.movement.compensation');
      }
      return t(
        qty === 0 ? 'stock.movement.countMatch' : 'stock.movement.count',
      );
    default:
      return t(`stock.movement.${kind}`);
  }
}

/** Opens the order or the count that caused the movement, if the user may see it. */
export function MovementRow({
  movement,
}: {
  movement: MovementRead;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const canViewCounts = usePermission('counts.edit');
  const storeName = useConsolidatedStoreName(movement.storeId);
  const { kind, qty, user, occurredAt, orderId, countSessionId } = movement;

  let openSource: (() => void) | undefined;
  if (orderId) {
    openSource = () => navigation.navigate('OrderDetail', { orderId });
  } else if (countSessionId && canViewCounts) {
    openSource = () =>
      navigation.navigate('CountDetail', { countId: countSessionId });
  }

  return (
    <ListRow
      title={getMovementTitle(t, movement)}
      subtitle={[storeName, user.name, formatter.formatDateTime(occurredAt)]
        .filter(Boolean)
        .join(' · ')}
      leading={
        <IconTile
          icon={MOVEMENT_ICONS[kind]}
          tone={kind === 'receipt' ? 'success' : 'neutral'}
        />
      }
      trailing={
        <Text variant="value" color={qty > 0 ? 'success' : undefined}>
          {formatChange(qty, formatter)}
        </Text>
      }
      onPress={openSource}
    />
  );
}
