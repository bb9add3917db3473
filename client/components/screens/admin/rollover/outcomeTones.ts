import type { Schema } from "@/api/types";
import type { Tone } from "@/theme/tones";

export const OUTCOME_TONES: Record<Schema<"RolloverOutcome">, Tone> = {
  promote: "brand",
  repeat: "warning",
  leave: "danger",
  finish: "info",
};
