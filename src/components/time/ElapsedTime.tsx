import { useEffect, useState, type ReactNode } from 'react';
import { formatElapsedTime } from '../../domain/stopwatch';
import { useConnection } from '../../offline/contexts';
import { Text } from '../ui/Text';

const TICK_MS = 1000;

/** Holds the only state that changes each second, so a tick renders nothing but this text. */
export function ElapsedTime({ startedAt }: { startedAt: string }): ReactNode {
  const { clock } = useConnection();
  const [elapsedMs, setElapsedMs] = useState(
    () => clock.getCurrentTime().getTime() - Date.parse(startedAt),
  );

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function updateElapsedTime(): void {
      const currentMs =
        clock.getCurrentTime().getTime() - Date.parse(startedAt);
      setElapsedMs(currentMs);
      // Aligned to the entry's seconds, so that timer drift never skips a digit.
      timer = setTimeout(updateElapsedTime, TICK_MS - (currentMs % TICK_MS));
    }
    updateElapsedTime();
    return () => clearTimeout(timer);
  }, [clock, startedAt]);

  return (
    <Text
      variant="figure"
      color="onSummary"
      role="timer"
      maxFontSizeMultiplier={1.5}
    >
      {formatElapsedTime(elapsedMs)}
    </Text>
  );
}
