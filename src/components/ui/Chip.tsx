import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import styled, { css, useTheme } from 'styled-components/native/core';
import { raisedSurface } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  trailingIcon?: LucideIcon;
  onPress(): void;
}

export function Chip({
  label,
  isSelected,
  trailingIcon,
  onPress,
}: ChipProps): ReactNode {
  return (
    <Target aria-selected={isSelected} onPress={onPress}>
      <Pill $isSelected={isSelected}>
        <Text variant="action" color={isSelected ? 'info' : 'text'}>
          {label}
        </Text>
        {trailingIcon && (
          <Icon
            icon={trailingIcon}
            color={isSelected ? 'info' : 'text'}
            isSmall
          />
        )}
      </Pill>
    </Target>
  );
}

/** A row of chips that scrolls from edge to edge. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  const { spacing } = useTheme();
  return (
    <ChipScroll
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        gap: spacing.sm,
        padding: spacing.xs,
        paddingHorizontal: spacing.lg,
      }}
    >
      {children}
    </ChipScroll>
  );
}

const ChipScroll = styled(ScrollView)`
  flex-grow: 0;
  flex-shrink: 0;
`;

const Target = styled(Touchable)`
  min-width: ${({ theme }) => theme.size.target}px;
  min-height: ${({ theme }) => theme.size.target}px;
  justify-content: center;
`;

const selectedStyle = css`
  background-color: ${({ theme }) => theme.colors.selectedFill};
  border-color: ${({ theme }) => theme.colors.selectedBorder};
`;

const Pill = styled.View<{ $isSelected: boolean }>`
  ${raisedSurface}
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  padding: ${({ theme }) => theme.spacing.sm}px
    ${({ theme }) => theme.spacing.md}px;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  box-shadow: none;
  ${({ $isSelected }) => $isSelected && selectedStyle}
`;
