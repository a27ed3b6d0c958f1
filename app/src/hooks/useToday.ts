import { getLondonDate, HOUR_MS, type CalendarDate } from '@soleboard/core/rules/calendar';
import { memoizeLast } from '@soleboard/core/rules/memoize';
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

/** London's date changes only on the hour, and every row of a list asks for it. */
const getDateOfHour = memoizeLast((epochHours: number): CalendarDate => getLondonDate(new Date(epochHours * HOUR_MS)));

export function getToday(): CalendarDate {
  return getDateOfHour(Math.floor(Date.now() / HOUR_MS));
}

/** Returns London's date, and re-renders when it changes. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, getToday);
}
