import type { ReactNode } from 'react';

export function AgendaScreen(): ReactNode {
  return null;
}
