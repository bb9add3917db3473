import type { components } from "./schema";

/** A schema of the OpenAPI contract, such as Schema<"Order">. */
export type Schema<Name extends keyof components["schemas"]> = components["schemas"][Name];
