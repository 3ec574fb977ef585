import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native/core';
import { createStrokesPath, type Stroke } from '../../domain/strokes';

const STROKE_WIDTH_RATIO = 1 / 130;

/** Fits the `width` × `height` drawing into its parent. */
export function StrokesImage({
  strokes,
  width,
  height,
}: {
  strokes: Stroke[];
  width: number;
  height: number;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      <Path
        d={createStrokesPath(strokes)}
        fill="none"
        stroke={colors.text}
        strokeWidth={width * STROKE_WIDTH_RATIO}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
