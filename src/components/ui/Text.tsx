import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native/core';
import type { ColorName, TextVariant, Theme, Tone } from '../../theme/themes';

/** A theme colour, or the text colour of a tone. */
export type InkColor = ColorName | Tone;

export function resolveInkColor(theme: Theme, color: InkColor): string {
  return color in theme.colors
    ? theme.colors[color as ColorName]
    : theme.tones[color as Tone].text;
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** The default is `secondaryText` for the `secondary` and `label` variants, else `text`. */
  color?: InkColor;
  align?: 'left' | 'center' | 'right';
  /** Takes the free width of its row. */
  isFlexible?: boolean;
}

export function Text({
  variant = 'body',
  color,
  align,
  isFlexible,
  style,
  ...props
}: TextProps): ReactNode {
  const theme = useTheme();
  const defaultColor =
    variant === 'secondary' || variant === 'label' ? 'secondaryText' : 'text';
  const layout = {
    color: resolveInkColor(theme, color ?? defaultColor),
    textAlign: align,
    flex: isFlexible ? 1 : undefined,
  };
  return (
    <BaseText
      maxFontSizeMultiplier={theme.maxFontScale[variant]}
      {...props}
      style={[theme.typography[variant], layout, style]}
    />
  );
}

const BaseText = styled.Text`
  flex-shrink: 1;
  font-variant: tabular-nums;
`;
