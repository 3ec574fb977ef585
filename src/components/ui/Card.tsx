import {
  Children,
  Fragment,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import styled, { css } from 'styled-components/native/core';
import { Divider } from './Stack';
import { Touchable } from './Touchable';

export const raisedSurface = css`
  background-color: ${({ theme }) => theme.colors.card};
  border: 1px solid ${({ theme }) => theme.colors.cardBorder};
  box-shadow: ${({ theme }) => theme.shadows.card};
`;

const cardStyle = css`
  ${raisedSurface}
  gap: ${({ theme }) => theme.spacing.md}px;
  padding: ${({ theme }) => theme.spacing.lg}px;
  border-radius: ${({ theme }) => theme.radius.card}px;
`;

export const Card = styled.View`
  ${cardStyle}
`;

export const TouchableCard = styled(Touchable)`
  ${cardStyle}
`;

/** The blue card. Its texts take the `onSummary` colour. */
export const SummaryCard = styled.View`
  gap: ${({ theme }) => theme.spacing.sm}px;
  padding: ${({ theme }) => theme.spacing.lg}px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-image: ${({ theme }) => theme.gradients.summary};
  box-shadow: ${({ theme }) => theme.shadows.primary};
`;

/** A card of `ListRow`s with a divider between each two. */
export function RowCard({ children }: PropsWithChildren): ReactNode {
  return (
    <RowCardFrame>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as { key: string }).key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </RowCardFrame>
  );
}

const RowCardFrame = styled(Card)`
  gap: 0;
  padding-top: ${({ theme }) => theme.spacing.xs}px;
  padding-bottom: ${({ theme }) => theme.spacing.xs}px;
`;
