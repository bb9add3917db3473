import type { Schema } from "./types";

export function buildImageUrl(baseUrl: string, imageId: string, size: Schema<"ImageSize">) {
  return `${baseUrl}/images/${imageId}/${size}`;
}
