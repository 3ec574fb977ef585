import type { ComponentProps, ReactNode } from 'react';
import styled from 'styled-components/native/core';
import { useFormatter } from '../../auth/useFormatter';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

interface AmountRowProps
  extends Omit<ComponentProps<typeof ListRow>, 'trailing'> {
  cents: number;
  /** Strikes the amount through. */
  isCancelled?: boolean;
  badge?: ReactNode;
}

const STRIKE_THROUGH = { textDecorationLine: 'line-through' } as const;

/** A `ListRow` that ends in an amount, with a badge under it. */
export function AmountRow({
  cents,
  isCancelled,
  badge,
  ...rowProps
}: AmountRowProps): ReactNode {
  const { formatMoney } = useFormatter();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Trailing align="flex-end" gap="xs">
          <Text
            variant="value"
            color={isCancelled ? 'secondaryText' : 'text'}
            style={isCancelled && STRIKE_THROUGH}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatMoney(cents)}
          </Text>
          {badge}
        </Trailing>
      }
    />
  );
}

/** The card around one row of a `PagedList`. */
export const SingleRowCard = styled(Card)`
  padding-top: 0;
  padding-bottom: 0;
`;

const Trailing = styled(Column)`
  max-width: 50%;
`;
