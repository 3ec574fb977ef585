import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps
  extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const PRESSED_STYLE = { opacity: 0.6 };

/** The base of every control: a button role and a pressed state. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
    />
  );
}
