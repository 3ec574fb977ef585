import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { TemporaryImage } from './files';

export type BarcodeFormat =
  | 'ean-13'
  | 'ean-8'
  | 'upc-a'
  | 'upc-e'
  | 'code-128'
  | 'code-39'
  | 'qr';

export const BARCODE_FORMATS: BarcodeFormat[] = [
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
  'code-128',
  'code-39',
  'qr',
];

export interface CameraViewProps {
  /** False pauses the camera, as when the screen loses focus. */
  isActive: boolean;
  /** Ignored on a phone without a torch. */
  isTorchOn?: boolean;
  /** The phone has no back camera, or the camera failed. */
  onError: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
}

export interface PhotoViewHandle {
  /** Rejects if the camera is not ready or the capture fails. */
  takePhoto(): Promise<TemporaryImage>;
}

export interface PhotoViewProps extends CameraViewProps {
  ref: Ref<PhotoViewHandle>;
}

export interface ScannerViewProps extends CameraViewProps {
  /** The default is `BARCODE_FORMATS`. */
  formats?: BarcodeFormat[];
  /** Called once per code while it stays in view, and again if it leaves and returns. */
  onScan: (value: string) => void;
}

/**
 * Live views of the back camera, without controls: the screen draws those over them.
 * Mount one only once `usePermission('camera')` is `granted`.
 */
export interface Camera {
  PhotoView: ComponentType<PhotoViewProps>;
  ScannerView: ComponentType<ScannerViewProps>;
}
