import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import styled from 'styled-components/native/core';
import { Icon } from './ui/Icon';

export function Logo(): ReactNode {
  return (
    <Tile>
      <Icon icon={Wrench} color="onSummary" size={32} />
    </Tile>
  );
}

const Tile = styled.View`
  align-self: center;
  width: 64px;
  height: 64px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-image: ${({ theme }) => theme.gradients.summary};
  box-shadow: ${({ theme }) => theme.shadows.primary};
`;
