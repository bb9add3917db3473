import type { Schema } from "@/api/types";

/** An address as the two lines of a list row. */
export function describeAddress({ line1, line2, postcode, city }: Schema<"Address">) {
  return { title: line2 ? `${line1}, ${line2}` : line1, subtitle: `${postcode} ${city}` };
}
