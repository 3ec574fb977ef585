import type { ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native/core';
import { resolveInkColor, type InkColor } from './Text';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  color?: InkColor;
}

export function ProgressBar({
  progress,
  label,
  color = 'primary',
}: ProgressBarProps): ReactNode {
  const theme = useTheme();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  const trackColor =
    color === 'onSummary' ? theme.colors.summaryTrack : theme.colors.divider;
  return (
    <Bar
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ backgroundColor: trackColor }}
    >
      <Bar
        style={{
          width: `${percent}%`,
          backgroundColor: resolveInkColor(theme, color),
        }}
      />
    </Bar>
  );
}

const Bar = styled.View`
  height: 6px;
  border-radius: 3px;
`;
