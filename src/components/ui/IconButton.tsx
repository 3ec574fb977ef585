import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native/core';
import type { Tone } from '../../theme/themes';
import { raisedSurface } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  /** `raised` sits on the page, `plain` inside a field, and a tone inside a card. */
  variant?: 'raised' | 'plain' | Tone;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
}: IconButtonProps): ReactNode {
  const theme = useTheme();
  const Frame = variant === 'raised' ? RaisedFrame : PlainFrame;
  const tone =
    variant === 'raised' || variant === 'plain' ? undefined : variant;
  return (
    <Frame
      aria-label={label}
      onPress={onPress}
      style={tone && { backgroundColor: theme.tones[tone].fill }}
    >
      <Icon
        icon={icon}
        color={tone ?? (variant === 'raised' ? 'text' : 'secondaryText')}
      />
    </Frame>
  );
}

const PlainFrame = styled(Touchable)`
  width: ${({ theme }) => theme.size.target}px;
  height: ${({ theme }) => theme.size.target}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radius.field}px;
`;

const RaisedFrame = styled(PlainFrame)`
  ${raisedSurface}
`;
