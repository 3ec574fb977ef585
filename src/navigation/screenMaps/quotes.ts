import type { ScreenMap } from '../../types/routes';

export const quotesScreens: ScreenMap = {};
