import type { PropsWithChildren } from "react";

import { CheckoutContext, useCheckoutMachine } from "@/hooks/checkout";
import { useOfflinePrefetch } from "@/hooks/offline";

/** The work that goes on whichever of the parent's screens is open. */
export function ParentProvider({ children }: PropsWithChildren) {
  return (
    <CheckoutContext value={useCheckoutMachine()}>
      <OfflinePrefetch />
      {children}
    </CheckoutContext>
  );
}

/** A component of its own, so that its queries do not re-render the checkout context's consumers. */
function OfflinePrefetch() {
  useOfflinePrefetch();
  return null;
}
