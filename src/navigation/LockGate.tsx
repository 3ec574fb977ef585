import type { PropsWithChildren, ReactNode } from 'react';
import { useAppLock } from '../auth/useAppLock';
import { Coverable, CoverContext } from '../components/ui/Cover';
import { LockScreen } from '../screens/auth/LockScreen';

/** Keeps its children mounted behind the lock, so that unlocking finds a form as it was left. */
export function LockGate({ children }: PropsWithChildren): ReactNode {
  const lock = useAppLock();
  return (
    <CoverContext value={lock.isLocked ? <LockScreen lock={lock} /> : null}>
      <Coverable>{children}</Coverable>
    </CoverContext>
  );
}
