import {useSyncExternalStore} from 'react';
import type {RecoveryEstimate} from '../../domain/recovery/estimateRecovery';

/** The estimate during a drag. It is outside React state, so that a step renders only its readers. */
export type DragPreview = {
  getEstimate: () => RecoveryEstimate | null;
  setEstimate: (estimate: RecoveryEstimate | null) => void;
  subscribe: (listener: () => void) => () => void;
};

export function createDragPreview(): DragPreview {
  const listeners = new Set<() => void>();
  let draggedEstimate: RecoveryEstimate | null = null;
  return {
    getEstimate: () => draggedEstimate,
    setEstimate(estimate) {
      draggedEstimate = estimate;
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Returns the estimate of the value under the finger, or `estimate` outside a drag. */
export function useLiveEstimate(
  preview: DragPreview,
  estimate: RecoveryEstimate,
): RecoveryEstimate {
  return useSyncExternalStore(preview.subscribe, preview.getEstimate) ?? estimate;
}
