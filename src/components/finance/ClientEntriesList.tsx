import type { ReactNode } from 'react';

export function ClientEntriesList(_props: { clientId: string }): ReactNode {
  return null;
}
