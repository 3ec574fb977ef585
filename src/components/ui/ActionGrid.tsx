import type { ReactNode } from 'react';
import styled from 'styled-components/native/core';
import type { SheetAction } from './ActionSheet';
import { IconTile } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Actions as tiles, three to a row. */
export function ActionGrid({
  actions,
  onChoose,
}: {
  actions: SheetAction[];
  onChoose(action: SheetAction): void;
}): ReactNode {
  return (
    <Grid>
      {actions.map(action => (
        <Cell key={action.label} onPress={() => onChoose(action)}>
          <IconTile icon={action.icon} tone={action.tone ?? 'info'} size={52} />
          <Text variant="action" align="center">
            {action.label}
          </Text>
        </Cell>
      ))}
    </Grid>
  );
}

const Grid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
`;

const Cell = styled(Touchable)`
  width: 33.33%;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.sm}px;
  padding: ${({ theme }) => theme.spacing.md}px
    ${({ theme }) => theme.spacing.xs}px;
`;
