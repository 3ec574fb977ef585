import type { PropsWithChildren, ReactNode } from 'react';
import styled from 'styled-components/native/core';
import { Button } from './Button';
import { useHasLargeText } from './largeText';
import type { Action } from './Notice';
import { Column, Row } from './Stack';
import { Text } from './Text';

export function Section({
  title,
  action,
  children,
}: PropsWithChildren<{ title: string; action?: Action }>): ReactNode {
  return (
    <Column>
      <Heading justify="space-between">
        <Text variant="section" role="heading">
          {title}
        </Text>
        {action && <Button variant="link" {...action} />}
      </Heading>
      <Column gap="md">{children}</Column>
    </Column>
  );
}

/** Lays out `Detail`s in two columns, or in one with large text. */
export const DetailGrid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  row-gap: ${({ theme }) => theme.spacing.md}px;
`;

export function Detail({
  label,
  children,
}: PropsWithChildren<{ label: string }>): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <DetailCell $isFullWidth={hasLargeText}>
      <Text variant="label">{label}</Text>
      {typeof children === 'string' ? (
        <Text variant="value" selectable>
          {children}
        </Text>
      ) : (
        <Row>{children}</Row>
      )}
    </DetailCell>
  );
}

const Heading = styled(Row)`
  min-height: ${({ theme }) => theme.size.target}px;
`;

const DetailCell = styled.View<{ $isFullWidth: boolean }>`
  width: ${({ $isFullWidth }) => ($isFullWidth ? '100%' : '50%')};
  gap: ${({ theme }) => theme.spacing.xs}px;
  padding-right: ${({ theme }) => theme.spacing.sm}px;
`;
