import type { ReactNode } from 'react';

export function StockAlerts(): ReactNode {
  return null;
}
