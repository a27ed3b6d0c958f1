import { getLondonDate, type CalendarDate } from '@soleboard/core/rules/calendar';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CHECK_INTERVAL_MS = 30_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

export function getToday(): CalendarDate {
  return getLondonDate(new Date());
}

/** Returns London's date, and re-renders when it changes. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, getToday);
}
