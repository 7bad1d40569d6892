import { useEffect, useSyncExternalStore } from 'react';

const listeners = new Set<() => void>();
let openModalCount = 0;

function changeCount(delta: 1 | -1): void {
  openModalCount += delta;
  listeners.forEach((listener) => listener());
}

function subscribeToModalCount(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Counts the caller as an open modal while it is mounted. */
export function useModalRegistration(): void {
  useEffect(() => {
    changeCount(1);
    return () => changeCount(-1);
  }, []);
}

export function isModalOpen(): boolean {
  return openModalCount > 0;
}

export function useIsModalOpen(): boolean {
  return useSyncExternalStore(subscribeToModalCount, isModalOpen);
}
