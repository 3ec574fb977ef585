import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { AppState, View } from 'react-native';
import {
  Camera as VisionCamera,
  useCameraDevice,
  useCameraFormat,
  useCodeScanner,
  type FormatFilter,
} from 'react-native-vision-camera';
import {
  BARCODE_FORMATS,
  type Camera,
  type CameraViewProps,
  type PhotoViewProps,
  type ScannerViewProps,
} from '../camera';
import { toFileUri } from './fileUri';

// The library cannot resize, so the sensor format nearest to this size does the scaling.
const PHOTO_SIZE = { width: 1920, height: 1440 };
const PHOTO_FORMAT: FormatFilter[] = [
  { photoResolution: PHOTO_SIZE },
  { videoResolution: PHOTO_SIZE },
];
/** How long a code must be out of view before it counts as a new scan. */
const RESCAN_DELAY_MS = 1200;
/** On Android the list of devices is empty until CameraX has started. */
const DEVICE_TIMEOUT_MS = 3000;

function PhotoView({ ref, ...viewProps }: PhotoViewProps): ReactElement {
  const cameraRef = useRef<VisionCamera>(null);
  const cameraProps = useCameraProps(viewProps);
  const format = useCameraFormat(cameraProps?.device, PHOTO_FORMAT);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) {
        throw new Error('takePhoto was called without a camera device.');
      }
      const { path } = await cameraRef.current.takePhoto();
      return { uri: toFileUri(path), mimeType: 'image/jpeg' };
    },
  }));

  return cameraProps ? (
    <VisionCamera {...cameraProps} ref={cameraRef} photo format={format} />
  ) : (
    <View style={viewProps.style} />
  );
}

function ScannerView({
  formats = BARCODE_FORMATS,
  onScan,
  ...viewProps
}: ScannerViewProps): ReactElement {
  const cameraProps = useCameraProps(viewProps);
  const lastSeenTimes = useRef(new Map<string, number>());
  const codeScanner = useCodeScanner({
    codeTypes: formats,
    // Called for every frame in which a code is visible.
    onCodeScanned(codes) {
      const now = Date.now();
      const values = codes.flatMap(code => code.value || []);
      const newValue = values.find(
        value =>
          now - (lastSeenTimes.current.get(value) ?? 0) > RESCAN_DELAY_MS,
      );
      values.forEach(value => lastSeenTimes.current.set(value, now));
      // Frames still arrive while the camera stops.
      if (newValue && viewProps.isActive) {
        onScan(newValue);
      }
    },
  });

  return cameraProps ? (
    <VisionCamera {...cameraProps} codeScanner={codeScanner} />
  ) : (
    <View style={viewProps.style} />
  );
}

/** Returns null while there is no back camera. */
function useCameraProps({
  isActive,
  isTorchOn,
  onError,
  style,
}: CameraViewProps) {
  const device = useCameraDevice('back');
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  const reportMissingDevice = useEffectEvent(() =>
    onError(new Error('The phone has no back camera.')),
  );

  useEffect(() => {
    if (device) {
      return undefined;
    }
    const timer = setTimeout(() => reportMissingDevice(), DEVICE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [device]);

  if (!device) {
    return null;
  }
  return {
    device,
    // The system takes the camera from an app in the background, which is reported as an error.
    isActive: isActive && !isInBackground,
    torch: isTorchOn && device.hasTorch ? 'on' : 'off',
    enableZoomGesture: true,
    onError,
    style,
  } as const;
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export const camera: Camera = { PhotoView, ScannerView };
