import type { ScreenMap } from '../../types/routes';

export const agendaScreens: ScreenMap = {};
