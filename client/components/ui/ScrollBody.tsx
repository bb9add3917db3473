import type { PropsWithChildren } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { useRefreshControl } from "./useRefreshControl";

/** Leaves room between the focused input and the keyboard for its error and the screen's footer. */
const KEYBOARD_CLEARANCE = 120;

/** A screen's scrolling content, with the standard gutter and gaps. Long lists use QueryList. */
export function ScrollBody({
  onRefresh,
  children,
}: PropsWithChildren<{ onRefresh?(): Promise<unknown> }>) {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      contentContainerStyle={{ flexGrow: 1, gap: 12, paddingHorizontal: 16, paddingBottom: 24 }}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
