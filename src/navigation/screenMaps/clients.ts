import type { ScreenMap } from '../../types/routes';

export const clientsScreens: ScreenMap = {};
