import { useRef, type RefObject } from 'react';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

/** A row is identified by its ref, because its methods object changes between renders. */
export type SwipeableRef = RefObject<SwipeableMethods | null>;

/** Returns a function that records which row is swiped open, if any, and closes the previous one. */
export function useOpenRow(): (rowRef: SwipeableRef | null) => void {
  const openRowRef = useRef<SwipeableRef | null>(null);
  return (rowRef) => {
    if (openRowRef.current !== rowRef) openRowRef.current?.current?.close();
    openRowRef.current = rowRef;
  };
}
