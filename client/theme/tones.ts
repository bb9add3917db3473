import type { ColorToken } from "./palette";

type ToneStyle = { color: ColorToken; text: string; background: string; solid: string };

/** A text colour with the tinted background on which it is legible. Tailwind needs whole class names. */
export const TONES = {
  neutral: {
    color: "foreground-muted",
    text: "text-foreground-muted",
    background: "bg-surface-muted",
    solid: "bg-foreground-muted",
  },
  brand: { color: "brand", text: "text-brand", background: "bg-brand-subtle", solid: "bg-brand" },
  warning: {
    color: "warning",
    text: "text-warning",
    background: "bg-warning-subtle",
    solid: "bg-warning",
  },
  info: { color: "info", text: "text-info", background: "bg-info-subtle", solid: "bg-info" },
  danger: {
    color: "danger",
    text: "text-danger",
    background: "bg-danger-subtle",
    solid: "bg-danger",
  },
  pupil1: {
    color: "pupil-1",
    text: "text-pupil-1",
    background: "bg-pupil-1-subtle",
    solid: "bg-pupil-1",
  },
  pupil2: {
    color: "pupil-2",
    text: "text-pupil-2",
    background: "bg-pupil-2-subtle",
    solid: "bg-pupil-2",
  },
  pupil3: {
    color: "pupil-3",
    text: "text-pupil-3",
    background: "bg-pupil-3-subtle",
    solid: "bg-pupil-3",
  },
  pupil4: {
    color: "pupil-4",
    text: "text-pupil-4",
    background: "bg-pupil-4-subtle",
    solid: "bg-pupil-4",
  },
} as const satisfies Record<string, ToneStyle>;

export type Tone = keyof typeof TONES;

export const PUPIL_TONES = ["pupil1", "pupil2", "pupil3", "pupil4"] as const;
