import styled, { css } from 'styled-components/native/core';
import type { Spacing } from '../../theme/themes';

export interface StackProps {
  gap?: Spacing;
  align?: 'flex-start' | 'center' | 'flex-end' | 'stretch' | 'baseline';
  justify?: 'flex-start' | 'center' | 'flex-end' | 'space-between';
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
  isWrapping?: boolean;
}

const STACK_PROPS = ['gap', 'align', 'justify', 'isFlexible', 'isWrapping'];
const StackView = styled.View.withConfig({
  shouldForwardProp: name => !STACK_PROPS.includes(name),
});

const stackStyle = css<StackProps>`
  ${({ justify }) => justify && `justify-content: ${justify};`}
  ${({ isFlexible }) => isFlexible && 'flex: 1;'}
  ${({ isWrapping }) => isWrapping && 'flex-wrap: wrap;'}
`;

export const Row = StackView<StackProps>`
  ${stackStyle}
  flex-direction: row;
  align-items: ${({ align = 'center' }) => align};
  gap: ${({ theme, gap = 'sm' }) => theme.spacing[gap]}px;
`;

export const Column = StackView<StackProps>`
  ${stackStyle}
  align-items: ${({ align = 'stretch' }) => align};
  gap: ${({ theme, gap }) => (gap ? theme.spacing[gap] : 0)}px;
`;

/** In a wrapping row, shares the width with its siblings, or takes its own line if they do not fit. */
export const WrapCell = styled.View`
  flex-grow: 1;
  max-width: 100%;
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

/** Keeps its children inside the page's side margins. */
export const Gutter = styled.View`
  gap: ${({ theme }) => theme.spacing.md}px;
  padding: 0 ${({ theme }) => theme.spacing.lg}px;
`;
