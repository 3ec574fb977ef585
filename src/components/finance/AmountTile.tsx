import type { ReactNode } from 'react';
import styled from 'styled-components/native/core';
import { useFormatter } from '../../auth/useFormatter';
import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';
import { Text, type InkColor } from '../ui/Text';

interface AmountTileProps {
  label: string;
  /** Shown as a dash until it is known. */
  cents: number | null | undefined;
  /** The colour of an amount above zero. */
  color?: InkColor;
}

export function AmountTile({
  label,
  cents,
  color,
}: AmountTileProps): ReactNode {
  const { formatMoney } = useFormatter();
  const amount = typeof cents === 'number' ? formatMoney(cents) : '—';
  return (
    <Tile accessible aria-label={`${label}: ${amount}`}>
      <Text variant="label">{label}</Text>
      <Text variant="barTitle" color={cents ? color : 'text'}>
        {amount}
      </Text>
    </Tile>
  );
}

/** Its tiles wrap when their amounts do not fit side by side. */
export const AmountTileRow = styled(Row).attrs({
  align: 'stretch',
  isWrapping: true,
})``;

const Tile = styled(Card)`
  flex-grow: 1;
  min-width: 48%;
  max-width: 100%;
  gap: 2px;
  padding-top: ${({ theme }) => theme.spacing.md}px;
  padding-bottom: ${({ theme }) => theme.spacing.md}px;
`;
