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

export function AppText({
  variant = "body",
  className,
  ...props
}: TextProps & { variant?: Variant }) {
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={VARIANT_STYLES[variant]}
      className={twMerge("text-foreground", VARIANTS[variant], className)}
      {...props}
    />
  );
}
