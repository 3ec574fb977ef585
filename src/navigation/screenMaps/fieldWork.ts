import { PhotoViewerScreen } from '../../screens/orders/PhotoViewerScreen';
import { TakePhotoScreen } from '../../screens/orders/TakePhotoScreen';
import type { ScreenMap } from '../../types/routes';

export const fieldWorkScreens: ScreenMap = {
  TakePhoto: TakePhotoScreen,
  PhotoViewer: PhotoViewerScreen,
};
