import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native/core';
import type { Tone } from '../../theme/themes';
import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

export function Badge({
  label,
  tone,
  icon,
  trailingIcon,
}: BadgeProps): ReactNode {
  const { tones } = useTheme();
  return (
    <Pill style={{ backgroundColor: tones[tone].fill }}>
      {icon && <Icon icon={icon} color={tone} size={13} />}
      <Text variant="label" color={tone}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={tone} size={13} />}
    </Pill>
  );
}

const Pill = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.xs}px;
  padding: ${({ theme }) => theme.spacing.xs}px 10px;
  border-radius: ${({ theme }) => theme.radius.pill}px;
`;
