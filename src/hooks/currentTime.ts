import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the current time, refreshed every minute and on returning to the foreground. */
export function useCurrentTime(): Date {
  const [currentTime, setCurrentTime] = useState(() => new Date());
  useEffect(() => {
    const refreshTime = (): void => setCurrentTime(new Date());
    const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return currentTime;
}
