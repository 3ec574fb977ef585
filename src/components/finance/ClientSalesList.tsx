import type { ReactNode } from 'react';

export function ClientSalesList(_props: { clientId: string }): ReactNode {
  return null;
}
