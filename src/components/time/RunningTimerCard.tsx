import type { ReactNode } from 'react';

export function RunningTimerCard(): ReactNode {
  return null;
}
