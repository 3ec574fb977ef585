import type { ScreenMap } from '../../types/routes';

export const accountScreens: ScreenMap = {};
