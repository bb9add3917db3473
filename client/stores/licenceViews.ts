import { create } from "zustand";
import { persist } from "zustand/middleware";

import { buildPersistOptions } from "./deviceStorage";

/** A code that was shown on this device, of which the server does not know yet. */
type QueuedView = { accountId: string; licenceId: string };

export const useLicenceViewStore = create(
  persist<{ queuedViews: QueuedView[] }>(
    () => ({ queuedViews: [] }),
    buildPersistOptions("licenceViews", 1),
  ),
);

export function enqueueLicenceView(view: QueuedView) {
  useLicenceViewStore.setState(({ queuedViews }) => ({ queuedViews: [...queuedViews, view] }));
}

export function dequeueLicenceView(licenceId: string) {
  useLicenceViewStore.setState(({ queuedViews }) => ({
    queuedViews: queuedViews.filter((view) => view.licenceId !== licenceId),
  }));
}
