import type { ComponentProps } from 'react';
import { AppText } from '..';
import { useCurrentTime, useRenderTime } from '../../hooks/useCurrentTime';
import { formatTimer } from '../../utils/format';

// Shorter than a second, so that no second is skipped and two timers on a screen agree.
const TICK_INTERVAL_MS = 250;

interface TimerTextProps extends ComponentProps<typeof AppText> {
  getSeconds(currentTimeMs: number): number;
}

export default function TimerText({
  getSeconds,
  ...textProps
}: TimerTextProps) {
  useCurrentTime(TICK_INTERVAL_MS);
  const currentTimeMs = useRenderTime();
  return (
    <AppText isTabular {...textProps}>
      {formatTimer(getSeconds(currentTimeMs))}
    </AppText>
  );
}
