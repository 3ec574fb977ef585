import { InboxScreen } from '../../screens/home/InboxScreen';
import type { ScreenMap } from '../../types/routes';

export const homeScreens: ScreenMap = { Inbox: InboxScreen };
