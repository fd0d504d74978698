import { useLayoutEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';

const presentedIndexStore = createStore<readonly number[]>(() => []);
let overlayCount = 0;

function allocateIndex(): number {
  return overlayCount++;
}

/** True while an overlay that mounted later than the caller is presented. */
export function useIsCovered(isPresented: boolean): boolean {
  const [index] = useState(allocateIndex);
  useLayoutEffect(() => {
    if (!isPresented) return;
    presentedIndexStore.setState((indices) => [...indices, index], true);
    return () =>
      presentedIndexStore.setState((indices) => indices.filter((item) => item !== index), true);
  }, [index, isPresented]);
  return useStore(presentedIndexStore, (indices) => indices.some((item) => item > index));
}
