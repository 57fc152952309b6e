import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 30_000;

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(interval);
}

function getRoundedTime(): number {
  return Math.floor(Date.now() / TICK_INTERVAL_MS) * TICK_INTERVAL_MS;
}

/** The time in milliseconds. It re-renders the caller, so that "4 min ago" stays true. */
export function useNow(): number {
  return useSyncExternalStore(subscribeToClock, getRoundedTime);
}
