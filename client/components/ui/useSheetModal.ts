import type { BottomSheetModal } from "@gorhom/bottom-sheet";
import { useEffect, useReducer, useRef } from "react";
import { Keyboard } from "react-native";

type Phase = "closed" | "opening" | "open" | "closing";

/**
 * Returns the props that make a BottomSheetModal follow isOpen. The modal loses a present() while it
 * closes, and a dismiss() before it appears blocks the next present(), so each waits for its phase.
 */
export function useSheetModal(isOpen: boolean, onClose: () => void) {
  const modalRef = useRef<BottomSheetModal>(null);
  const phaseRef = useRef<Phase>("closed");
  const [transitionCount, recordTransition] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (isOpen && phaseRef.current === "closed") {
      phaseRef.current = "opening";
      // The modal rises above the keyboard only for its own inputs.
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (!isOpen && phaseRef.current === "open") {
      phaseRef.current = "closing";
      modalRef.current?.dismiss();
    }
  }, [isOpen, transitionCount]);

  useEffect(() => {
    const modal = modalRef.current;
    return () => {
      if (phaseRef.current !== "open") return;
      phaseRef.current = "closing";
      modal?.dismiss();
    };
  }, []);

  function handleSnap(snapIndex: number) {
    if (snapIndex < 0 || phaseRef.current !== "opening") return;
    phaseRef.current = "open";
    recordTransition();
  }

  function handleDismiss() {
    const isDismissedByUser = phaseRef.current !== "closing";
    phaseRef.current = "closed";
    if (isDismissedByUser) onClose();
    else recordTransition();
  }

  return {
    ref: modalRef,
    onAnimate: (_fromIndex: number, toIndex: number) => handleSnap(toIndex),
    onChange: handleSnap,
    onDismiss: handleDismiss,
  };
}
