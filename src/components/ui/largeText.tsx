import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 270;
const MIN_TEXT_COLUMN_WIDTH = 72;

/** True when the font scale leaves too little width for two columns of text. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}

/** Takes the free width of a wrapping row, and wraps its siblings before its words would break. */
export function TextColumn({ children }: PropsWithChildren): ReactNode {
  const { fontScale } = useWindowDimensions();
  const style = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_TEXT_COLUMN_WIDTH * fontScale,
  };
  return <View style={style}>{children}</View>;
}
