import { useEffect } from "react";
import { create } from "zustand";

const useOpenSheetStore = create(() => ({ openCount: 0 }));

function addToOpenCount(delta: number) {
  useOpenSheetStore.setState(({ openCount }) => ({ openCount: openCount + delta }));
}

/** Counts the calling sheet as open for as long as isOpen is true. */
export function useOpenSheetRegistration(isOpen: boolean) {
  useEffect(() => {
    if (!isOpen) return;
    addToOpenCount(1);
    return () => addToOpenCount(-1);
  }, [isOpen]);
}

export function useIsAnySheetOpen() {
  return useOpenSheetStore((state) => state.openCount > 0);
}
