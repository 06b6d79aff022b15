import { useEffect, useState } from 'react';
import { toLocalDate } from '../domain/dates';
import { useServices } from './useServices';

function useClockValue<Value>(
  convert: (timeMs: number) => Value,
  intervalMs: number,
): Value {
  const { appState, clock } = useServices();
  const [value, setValue] = useState(() => convert(clock.getTime()));
  useEffect(() => {
    const updateValue = () => setValue(convert(clock.getTime()));
    const interval = setInterval(updateValue, intervalMs);
    const unsubscribe = appState.subscribe(updateValue);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [appState, clock, convert, intervalMs]);
  return value;
}

/** Re-renders the caller every `intervalMs`: call it in the smallest component that needs it. */
export function useCurrentTime(intervalMs: number): number {
  return useClockValue(Number, intervalMs);
}

/**
 * The time of the caller's current render. React Compiler would cache a direct `clock.getTime()`
 * from the first render.
 */
export function useRenderTime(): number {
  'use no memo';
  return useServices().clock.getTime();
}

/** The local date, `YYYY-MM-DD`. Re-renders the caller only when the day changes. */
export function useCurrentDate(): string {
  return useClockValue(toLocalDate, 30_000);
}
