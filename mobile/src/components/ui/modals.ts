import {useEffect, useId} from 'react';
import {create} from 'zustand';

const useModals = create<{queue: string[]; pauses: number}>(() => ({queue: [], pauses: 0}));

/**
 * Holds a place among the open modals, and says whether it is the first. One that opens unasked waits
 * for that: iOS shows one modal at a time, and a tap meant for another must not land on it.
 */
export function useModalQueue(wanted: boolean): boolean {
  const id = useId();
  useEffect(() => {
    if (!wanted) return;
    useModals.setState(({queue}) => ({queue: [...queue, id]}));
    return () => useModals.setState(({queue}) => ({queue: queue.filter(other => other !== id)}));
  }, [wanted, id]);
  return useModals(({queue}) => wanted && queue[0] === id);
}

/** A modal covers every screen, so a screen that cannot wait puts them all aside. */
export function usePauseModals(pause: boolean): void {
  useEffect(() => {
    if (!pause) return;
    useModals.setState(({pauses}) => ({pauses: pauses + 1}));
    return () => useModals.setState(({pauses}) => ({pauses: pauses - 1}));
  }, [pause]);
}

export function useModalsPaused(): boolean {
  return useModals(({pauses}) => pauses > 0);
}
