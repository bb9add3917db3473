import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { ConfirmationSheet } from "@/components/ui/ConfirmationSheet";
import { SnackbarHost } from "@/components/ui/SnackbarHost";
import { useIsAnySheetOpen } from "@/stores/openSheets";

/** Draws sheets above children, and the snackbar above the sheets. */
export function SheetProvider({ children }: PropsWithChildren) {
  const isSheetOpen = useIsAnySheetOpen();
  return (
    <>
      <BottomSheetModalProvider>
        {/* A sheet is not a native window, so a screen reader would still reach what it covers. */}
        <View
          collapsable={false}
          accessibilityElementsHidden={isSheetOpen}
          importantForAccessibility={isSheetOpen ? "no-hide-descendants" : "auto"}
          className="flex-1"
        >
          {children}
        </View>
        <ConfirmationSheet />
      </BottomSheetModalProvider>
      {isSheetOpen && <SnackbarHost edge="top" />}
    </>
  );
}
