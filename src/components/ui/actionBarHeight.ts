import { useEffect, useId } from 'react';
import { create } from 'zustand';

// By screen id, in mount order, so the last entry belongs to the top of the navigation stack.
const useHeights = create<{ heights: ReadonlyMap<string, number> }>(() => ({ heights: new Map() }));

/** Publishes the height of a mounted screen's action bar; 0 when it has none. */
export function usePublishActionBarHeight(height: number): void {
  const screenId = useId();
  useEffect(() => {
    useHeights.setState(({ heights }) => ({ heights: new Map(heights).set(screenId, height) }));
  }, [screenId, height]);
  useEffect(
    () => () =>
      useHeights.setState(({ heights }) => ({
        heights: new Map([...heights].filter(([id]) => id !== screenId)),
      })),
    [screenId],
  );
}

/** The height of the topmost screen's action bar. */
export function useActionBarHeight(): number {
  return useHeights(({ heights }) => [...heights.values()].pop() ?? 0);
}
