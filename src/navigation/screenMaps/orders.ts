import { EditOrderScreen } from '../../screens/orders/EditOrderScreen';
import { NewOrderScreen } from '../../screens/orders/NewOrderScreen';
import { OrderDetailScreen } from '../../screens/orders/OrderDetailScreen';
import type { ScreenMap } from '../../types/routes';

export const ordersScreens: ScreenMap = {
  OrderDetail: OrderDetailScreen,
  NewOrder: NewOrderScreen,
  EditOrder: EditOrderScreen,
};
