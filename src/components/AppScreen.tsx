import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { OfflineBanner } from './OfflineBanner';
import { Screen } from './ui/Screen';
import { TopBar } from './ui/TopBar';

/** A signed-in screen: background, top bar and offline banner. */
export function AppScreen({
  children,
  ...topBarProps
}: PropsWithChildren<ComponentProps<typeof TopBar>>): ReactNode {
  return (
    <Screen>
      <TopBar {...topBarProps} />
      <OfflineBanner />
      {children}
    </Screen>
  );
}
