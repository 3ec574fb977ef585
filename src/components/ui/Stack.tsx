import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { Spacing } from '../../theme/themes';

interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
  isWrapping?: boolean;
}

function Stack({
  direction,
  gap,
  align,
  justify,
  isFlexible,
  isWrapping,
  style,
  ...props
}: StackProps & { direction: 'row' | 'column' }): ReactNode {
  const { spacing } = useTheme();
  const layout: ViewStyle = {
    flexDirection: direction,
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: isFlexible ? 1 : undefined,
    flexWrap: isWrapping ? 'wrap' : undefined,
  };
  return <View {...props} style={[layout, style]} />;
}

export function Row(props: StackProps): ReactNode {
  return <Stack direction="row" align="center" gap="sm" {...props} />;
}

export function Column(props: StackProps): ReactNode {
  return <Stack direction="column" {...props} />;
}

export const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

/** Keeps its children inside the page's side margins. */
export const Gutter = styled.View`
  gap: ${({ theme }) => theme.spacing.md}px;
  padding: 0 ${({ theme }) => theme.spacing.lg}px;
`;
