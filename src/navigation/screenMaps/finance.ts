import type { ScreenMap } from '../../types/routes';

export const financeScreens: ScreenMap = {};
