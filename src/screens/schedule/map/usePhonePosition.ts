import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Coordinate } from '../../../domain/distance';
import { useSession } from '../../../hooks/useSession';

const REFRESH_MS = 15_000;

/** The phone's position while the screen is focused. It never asks for permission. */
export function usePhonePosition(): Coordinate | null {
  const { tracker, services } = useSession();
  const isFocused = useIsFocused();
  const [position, setPosition] = useState<Coordinate | null>(null);
  useEffect(() => {
    if (!isFocused) {
      return;
    }
    const refreshPosition = () =>
      services.appState.getStatus() === 'active' &&
      tracker
        .getCurrentPosition()
        .then(setPosition, error => services.crashReporter.report(error));
    refreshPosition();
    const interval = setInterval(refreshPosition, REFRESH_MS);
    return () => clearInterval(interval);
  }, [isFocused, services, tracker]);
  return position;
}
