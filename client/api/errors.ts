import { isAxiosError, type AxiosResponse } from "axios";
import { t } from "i18next";

import type { Schema } from "./types";

/** A failed request. Its message is written for the user, in the app's language. */
export class RequestError extends Error {
  /** Undefined when no response arrived. */
  readonly status?: number;
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly details: unknown;

  constructor(body: Schema<"Error">, status?: number) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.details = body.details;
  }

  /** True if the server understood the request and refused it, so that repeating it is useless. */
  get isRefusal() {
    return this.status !== undefined && this.status >= 400 && this.status < 500;
  }
}

export function createOfflineError() {
  return new RequestError({ code: "offline", message: t("common.errors.offline") });
}

/** A download asks for bytes, and so gets its JSON error as bytes too. */
function readErrorBody({ config, data, headers }: AxiosResponse): Schema<"Error"> | undefined {
  const isEncodedJson =
    config.responseType === "arraybuffer" && String(headers["content-type"]).includes("json");
  return isEncodedJson ? JSON.parse(new TextDecoder().decode(data)) : data;
}

export function toRequestError(error: unknown): RequestError {
  if (error instanceof RequestError) return error;
  const unexpected = { code: "unexpected", message: t("common.errors.unexpected") };
  if (!isAxiosError<Schema<"Error">>(error)) return new RequestError(unexpected);
  if (error.response) {
    // A proxy's error page has no code.
    const body = readErrorBody(error.response);
    return new RequestError(body?.code ? body : unexpected, error.response.status);
  }
  if (error.code === "ECONNABORTED" || error.code === "ETIMEDOUT") {
    return new RequestError({ code: "timeout", message: t("common.errors.timeout") });
  }
  return createOfflineError();
}

declare module "@tanstack/react-query" {
  interface Register {
    defaultError: RequestError;
  }
}
