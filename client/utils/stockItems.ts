import { joinDetails } from "./format";

type SizeReference = { productId: string; variant: string };

export function isSameSize(first: SizeReference, second: SizeReference) {
  return first.productId === second.productId && first.variant === second.variant;
}

/** "Grey trousers · 12". */
export function formatItemName({ name, variant }: { name: string; variant: string }) {
  return joinDetails(name, variant);
}

/** "+12" or "−3". */
export function formatDelta(delta: number) {
  return delta < 0 ? `−${-delta}` : `+${delta}`;
}
