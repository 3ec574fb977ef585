import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native/core';
import type { Tone } from '../../theme/themes';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

export interface Action {
  label: string;
  onPress(): void;
}

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
}

/** A tinted message. The `danger` tone is announced to screen readers. */
export function Notice({
  text,
  tone = 'warning',
  icon = TriangleAlert,
  action,
}: NoticeProps): ReactNode {
  const { tones, spacing } = useTheme();
  useAnnouncement(tone === 'danger' ? text : undefined);
  return (
    <Frame style={{ backgroundColor: tones[tone].fill }}>
      <Icon icon={icon} color={tone} size={18} />
      <Text
        style={{ paddingVertical: spacing.md }}
        variant="secondary"
        color={tone}
        isFlexible
        role={tone === 'danger' ? 'alert' : undefined}
      >
        {text}
      </Text>
      {action && (
        <ActionTarget onPress={action.onPress}>
          <Text variant="action" color={tone} align="right">
            {action.label}
          </Text>
        </ActionTarget>
      )}
    </Frame>
  );
}

const Frame = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 10px;
  padding: 0 14px;
  border-radius: ${({ theme }) => theme.radius.button}px;
`;

const ActionTarget = styled(Touchable)`
  min-width: ${({ theme }) => theme.size.target}px;
  min-height: ${({ theme }) => theme.size.target}px;
  max-width: 40%;
  justify-content: center;
`;
