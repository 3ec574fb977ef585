import type { PropsWithChildren, ReactNode } from 'react';
import styled from 'styled-components/native/core';
import { Column } from '../ui/Stack';

/** Spaces the blocks of a `PagedList` header like the list's cards. */
export function ListHeader({ children }: PropsWithChildren): ReactNode {
  // The gap before the end marker exists only if a child rendered something.
  return (
    <Column gap="md">
      {children}
      <EndMarker />
    </Column>
  );
}

const EndMarker = styled.View`
  height: 0;
`;
