import { Platform, Text, type TextProps } from "react-native";
import { twMerge } from "tailwind-merge";

const VARIANTS = {
  title: "font-heading text-3xl",
  headline: "font-heading text-2xl",
  section: "font-strong text-lg",
  body: "font-body text-base",
  strong: "font-strong text-base",
  label: "font-strong text-sm",
  secondary: "font-body text-sm text-foreground-muted",
  caption: "font-body text-xs text-foreground-muted",
  price: "font-heading text-base",
  code: "text-base font-bold tracking-wider",
};

type Variant = keyof typeof VARIANTS;

const VARIANT_STYLES: Partial<Record<Variant, TextProps["style"]>> = {
  price: { fontVariant: ["tabular-nums"] },
  code: { fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }) },
};

/** Large type grows less, as in the system's own text styles, so that a word still fits one line. */
const MAX_FONT_SCALES: Partial<Record<Variant, number>> = {
  title: 1.3,
  headline: 1.5,
  section: 1.75,
};

export function AppText({
  variant = "body",
  className,
  ...props
}: TextProps & { variant?: Variant }) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={VARIANT_STYLES[variant]}
      className={twMerge("text-foreground", VARIANTS[variant], className)}
      {...props}
    />
  );
}
