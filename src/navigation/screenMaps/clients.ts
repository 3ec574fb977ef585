import { CallDetailScreen } from '../../screens/calls/CallDetailScreen';
import { CallsScreen } from '../../screens/calls/CallsScreen';
import { NewCallScreen } from '../../screens/calls/NewCallScreen';
import { ClientRecordScreen } from '../../screens/clients/ClientRecordScreen';
import { EditClientScreen } from '../../screens/clients/EditClientScreen';
import { EquipmentScreen } from '../../screens/clients/EquipmentScreen';
import { NewClientScreen } from '../../screens/clients/NewClientScreen';
import type { ScreenMap } from '../../types/routes';

export const clientsScreens: ScreenMap = {
  ClientRecord: ClientRecordScreen,
  NewClient: NewClientScreen,
  EditClient: EditClientScreen,
  Equipment: EquipmentScreen,
  Calls: CallsScreen,
  CallDetail: CallDetailScreen,
  NewCall: NewCallScreen,
};
