import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrders } from '../../../api/orders/hooks';
import { ACTIVE_ORDERS_FILTER } from '../../../api/orders/queries';
import { OptionSheet } from '../../../components/ui/OptionSheet';
import { SelectField } from '../../../components/ui/SelectField';
import { getEquipmentName, UNSYNCED_NUMBER } from '../../../domain/orders';
import { useToggle } from '../../../state/useToggle';

interface OrderFieldProps {
  clientId: string;
  value: string | null;
  onChange(orderId: string | null): void;
}

/** Links a visit to one of the client's active orders. Renders nothing if there is none. */
export function OrderField({
  clientId,
  value,
  onChange,
}: OrderFieldProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useToggle();
  const orders = useOrders({ ...ACTIVE_ORDERS_FILTER, clientId }).data ?? [];
  const options = orders
    .filter(order => order.number !== UNSYNCED_NUMBER)
    .map(order => ({
      value: order.id,
      label: `#${order.number} · ${getEquipmentName(order.equipment)}`,
      description: order.fault,
    }));
  if (options.length === 0) {
    return null;
  }
  return (
    <>
      <SelectField
        label={t('agenda.fields.order')}
        valueText={options.find(option => option.value === value)?.label}
        placeholder={t('agenda.noOrder')}
        onPress={sheet.open}
      />
      <OptionSheet<string | null>
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('agenda.fields.order')}
        options={[...options, { value: null, label: t('agenda.noOrder') }]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
