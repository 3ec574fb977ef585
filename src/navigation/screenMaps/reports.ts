import { ReportsScreen } from '../../screens/reports/ReportsScreen';
import type { ScreenMap } from '../../types/routes';

export const reportsScreens: ScreenMap = { Reports: ReportsScreen };
