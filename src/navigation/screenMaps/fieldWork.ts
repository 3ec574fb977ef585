import type { ScreenMap } from '../../types/routes';

export const fieldWorkScreens: ScreenMap = {};
