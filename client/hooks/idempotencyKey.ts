import { randomUUID } from "expo-crypto";
import { useState } from "react";

import type { RequestError } from "@/api/errors";

/** One form's key. It outlives a timeout, so that submitting again cannot apply the change twice. */
export function useIdempotencyKey() {
  const [idempotencyKey, setIdempotencyKey] = useState(randomUUID);
  function renewKeyAfterRefusal(error: RequestError) {
    if (error.isRefusal) setIdempotencyKey(randomUUID());
  }
  return { idempotencyKey, renewKeyAfterRefusal };
}
