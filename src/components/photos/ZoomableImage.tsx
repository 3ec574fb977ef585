import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableImageProps {
  uri: string;
  label: string;
  width: number;
  height: number;
}

/** Pinch or double tap to zoom. It takes drags only while zoomed, so a pager around it still swipes. */
export function ZoomableImage({
  uri,
  label,
  width,
  height,
}: ZoomableImageProps): ReactNode {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const isZoomed = useSharedValue(false);

  function clampOffset(offset: number, length: number): number {
    'worklet';
    const limit = (length * (scale.value - 1)) / 2;
    return clamp(offset, -limit, limit);
  }

  const pinch = usePinchGesture({
    onUpdate: event => {
      'worklet';
      scale.value = clamp(scale.value * event.scaleChange, 1, MAX_SCALE);
    },
    onDeactivate: () => {
      'worklet';
      isZoomed.value = scale.value > 1;
    },
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    onUpdate: event => {
      'worklet';
      offsetX.value = clampOffset(offsetX.value + event.changeX, width);
      offsetY.value = clampOffset(offsetY.value + event.changeY, height);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      'worklet';
      const shouldZoom = !isZoomed.value;
      isZoomed.value = shouldZoom;
      scale.value = withTiming(shouldZoom ? DOUBLE_TAP_SCALE : 1);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.value, width) },
      { translateY: clampOffset(offsetY.value, height) },
      { scale: scale.value },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={{ width, height }}>
        <Animated.Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          style={[StyleSheet.absoluteFill, transformStyle]}
        />
      </View>
    </GestureDetector>
  );
}
