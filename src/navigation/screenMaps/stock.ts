import type { ScreenMap } from '../../types/routes';

export const stockScreens: ScreenMap = {};
