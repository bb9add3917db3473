import type { Schema } from "@/api/types";
import type { IconName } from "@/components/ui/Icon";

import type { Tone } from "./tones";

export const ACTIVITY_CATEGORIES = {
  sport: { icon: "basketball-outline", tone: "pupil1" },
  music: { icon: "musical-notes-outline", tone: "pupil3" },
  art: { icon: "color-palette-outline", tone: "pupil4" },
  technology: { icon: "hardware-chip-outline", tone: "pupil2" },
  languages: { icon: "chatbubbles-outline", tone: "info" },
  dance: { icon: "body-outline", tone: "pupil4" },
  theatre: { icon: "ticket-outline", tone: "pupil2" },
  games: { icon: "extension-puzzle-outline", tone: "warning" },
  study: { icon: "book-outline", tone: "info" },
  other: { icon: "sparkles-outline", tone: "brand" },
} satisfies Record<Schema<"ActivityCategory">, { icon: IconName; tone: Tone }>;
