import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { getEquipmentName } from '../../domain/orders';
import type { OrderEquipment } from '../../http/generated';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

export function describeEquipment({ type, serial }: OrderEquipment): string {
  return serial ? `${type} · ${serial}` : type;
}

interface EquipmentListRowProps {
  equipment: OrderEquipment;
  trailing?: ReactNode;
  onPress(): void;
}

export function EquipmentListRow({
  equipment,
  ...rowProps
}: EquipmentListRowProps): ReactNode {
  return (
    <ListRow
      title={getEquipmentName(equipment)}
      subtitle={describeEquipment(equipment)}
      leading={<IconTile icon={Wrench} />}
      {...rowProps}
    />
  );
}
