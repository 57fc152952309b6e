import { useSyncExternalStore } from 'react';

const listeners = new Set<() => void>();
let isPreparingPhotos = false;

export function setIsPreparingPhotos(isPreparing: boolean): void {
  isPreparingPhotos = isPreparing;
  for (const listener of listeners) listener();
}

function addListener(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Whether chosen photos are still being compressed. A form that is submitted now would omit them. */
export function useIsPreparingPhotos(): boolean {
  return useSyncExternalStore(addListener, () => isPreparingPhotos);
}
