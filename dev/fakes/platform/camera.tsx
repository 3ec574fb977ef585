import { useEffect, useImperativeHandle, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type {
  Camera,
  CameraViewProps,
  PhotoViewProps,
  ScannerViewProps,
} from '../../../src/platform/camera';
import type { TemporaryImage } from '../../../src/platform/files';
import type { StandInControls } from './StandInControls';

export function createCamera(
  controls: StandInControls,
  createImage: () => TemporaryImage,
): Camera {
  function PhotoView({ ref, ...viewProps }: PhotoViewProps) {
    const [image, setImage] = useState(createImage);
    useImperativeHandle(ref, () => ({
      async takePhoto() {
        setImage(createImage());
        return image;
      },
    }));
    return <Viewfinder {...viewProps} image={image} testID="photo-view" />;
  }

  function ScannerView({ onScan, ...viewProps }: ScannerViewProps) {
    const { isActive } = viewProps;
    const [image] = useState(createImage);
    useEffect(
      () =>
        controls.subscribe(() => {
          const { pendingBarcode } = controls.getSwitches();
          if (isActive && pendingBarcode !== null) {
            controls.setSwitches({ pendingBarcode: null });
            onScan(pendingBarcode);
          }
        }),
      [isActive, onScan],
    );
    return <Viewfinder {...viewProps} image={image} testID="scanner-view" />;
  }

  return { PhotoView, ScannerView };
}

interface ViewfinderProps extends CameraViewProps {
  image: TemporaryImage;
  testID: string;
}

function Viewfinder({ image, isTorchOn, style, testID }: ViewfinderProps) {
  return (
    <View style={[styles.viewfinder, style]} testID={testID}>
      <Image
        source={{ uri: image.uri }}
        style={[StyleSheet.absoluteFill, !isTorchOn && styles.dimmed]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { backgroundColor: 'black', overflow: 'hidden' },
  dimmed: { opacity: 0.6 },
});
