import type { ScreenMap } from '../../types/routes';

export const homeScreens: ScreenMap = {};
