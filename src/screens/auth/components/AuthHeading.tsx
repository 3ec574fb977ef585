import type { ReactNode } from 'react';
import styled from 'styled-components/native/core';
import { Logo } from '../../../components/Logo';
import { Column } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';

export function AuthHeading({
  title,
  subtitle,
}: {
  title: string;
  subtitle: string;
}): ReactNode {
  return (
    <Frame gap="lg">
      <Logo />
      <Column gap="xs">
        <Text variant="screenTitle" align="center" role="heading">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {subtitle}
        </Text>
      </Column>
    </Frame>
  );
}

const Frame = styled(Column)`
  padding: 56px 0 ${({ theme }) => theme.spacing.md}px;
`;
