import type { ScreenMap } from '../../types/routes';

export const reportsScreens: ScreenMap = {};
