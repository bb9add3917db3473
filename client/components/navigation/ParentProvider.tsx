import type { PropsWithChildren } from "react";

import { CheckoutContext, useCheckoutMachine } from "@/hooks/checkout";
import { useLicenceSync } from "@/hooks/licences";

/** The work that goes on whichever of the parent's screens is open. */
export function ParentProvider({ children }: PropsWithChildren) {
  useLicenceSync();
  return <CheckoutContext value={useCheckoutMachine()}>{children}</CheckoutContext>;
}
