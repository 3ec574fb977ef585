import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import styled from 'styled-components/native/core';
import { RowCard } from '../../../components/ui/Card';
import { useContentPadding } from '../../../components/ui/Screen';
import type { CountLine } from '../../../domain/counts';

interface LineListProps {
  lines: CountLine[];
  renderLine(line: CountLine): ReactElement;
  header?: ReactElement;
  emptyState?: ReactElement;
}

/** Virtualized, because a count has up to 5,000 lines. */
export function LineList({
  lines,
  renderLine,
  header,
  emptyState,
}: LineListProps): ReactNode {
  return (
    <FlatList
      data={lines}
      keyExtractor={line => line.productId}
      renderItem={({ item }) => (
        <Spaced>
          <RowCard>{renderLine(item)}</RowCard>
        </Spaced>
      )}
      ListHeaderComponent={header && <Spaced>{header}</Spaced>}
      ListEmptyComponent={emptyState}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentPadding()}
    />
  );
}

const Spaced = styled.View`
  gap: ${({ theme }) => theme.spacing.md}px;
  padding-bottom: ${({ theme }) => theme.spacing.md}px;
`;
