import { createContext, type RefObject, useCallback, useRef } from 'react';
import type { ScrollView, View } from 'react-native';

/** Scrolls a view of the enclosing `Body` into sight. Of several asked for at once, the topmost is shown. */
export const RevealContext = createContext<(view: View) => void>(() => undefined);

// Room for the field above an error.
const MARGIN = 160;
const GATHERING = 50;

export function useReveal(
  scrollerRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
): (view: View) => void {
  const tops = useRef<number[]>([]);
  return useCallback(
    (view) => {
      if (!contentRef.current) return;
      view.measureLayout(contentRef.current, (_left, top) => {
        if (tops.current.push(top) === 1)
          setTimeout(
            () =>
              scrollerRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops.current.splice(0)) - MARGIN) }),
            GATHERING,
          );
      });
    },
    [scrollerRef, contentRef],
  );
}
