import { CheckOutScreen } from '../../screens/agenda/CheckOutScreen';
import { EditAppointmentScreen } from '../../screens/agenda/EditAppointmentScreen';
import { NewAppointmentScreen } from '../../screens/agenda/NewAppointmentScreen';
import { VisitScreen } from '../../screens/agenda/VisitScreen';
import type { ScreenMap } from '../../types/routes';

export const agendaScreens: ScreenMap = {
  Visit: VisitScreen,
  CheckOut: CheckOutScreen,
  NewAppointment: NewAppointmentScreen,
  EditAppointment: EditAppointmentScreen,
};
