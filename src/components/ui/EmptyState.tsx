import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import styled from 'styled-components/native/core';
import type { Tone } from '../../theme/themes';
import { Button } from './Button';
import { IconTile } from './Icon';
import type { Action } from './Notice';
import { Column } from './Stack';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  guidance: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({
  icon,
  title,
  guidance,
  tone = 'info',
  action,
}: EmptyStateProps): ReactNode {
  return (
    <Frame>
      <IconTile icon={icon} tone={tone} size={56} />
      <Column gap="xs">
        <Text variant="section" align="center" role="heading">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {guidance}
        </Text>
      </Column>
      {action && (
        <ActionFrame>
          <Button isCompact {...action} />
        </ActionFrame>
      )}
    </Frame>
  );
}

const ActionFrame = styled.View`
  min-width: 160px;
`;

const Frame = styled.View`
  align-items: center;
  gap: ${({ theme }) => theme.spacing.lg}px;
  padding: 40px ${({ theme }) => theme.spacing.xxl}px;
`;
