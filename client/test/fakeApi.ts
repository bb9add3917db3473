import { AxiosError } from "axios";

import { createApiClient } from "@/api/client";

export const TEST_TOKENS = { accessToken: "access-1", refreshToken: "refresh-1" };

class FakeReply {
  constructor(
    readonly status,
    readonly data,
  ) {}
}

/** A handler's result that is sent as {code, message} with an error status. */
export function buildRefusal(status, code, message = code, extra = {}) {
  return new FakeReply(status, { code, message, ...extra });
}

export function buildList(items = []) {
  return { items, nextCursor: null };
}

/** A response that the test releases, with `resolve`, when it chooses. */
export function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/** The real API client over canned responses. A route is written "GET /orders/order-1". */
export function createFakeApi() {
  const handlers = new Map();
  const requests = [];
  let storedTokens = TEST_TOKENS;

  async function adapter(config) {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === "string" ? JSON.parse(config.data) : config.data;
    const request = { route, body, query: config.params, headers: config.headers };
    requests.push(request);
    const result = handlers.has(route)
      ? await handlers.get(route)(request)
      : buildRefusal(404, "not_found", `No fake for ${route}`);
    const { status, data } = result instanceof FakeReply ? result : { status: 200, data: result };
    const response = { status, data, config, headers: {}, statusText: "" };
    if (status >= 400)
      throw new AxiosError("Request failed", undefined, config, undefined, response);
    return response;
  }

  const tokenStorage = {
    load: async () => storedTokens,
    save: async (tokens) => void (storedTokens = tokens),
  };

  /** `response` is a body, a refusal, a promise of either, or a function of the request. */
  function respond(route, response?) {
    handlers.set(route, typeof response === "function" ? response : () => response);
  }

  return {
    client: createApiClient({ baseUrl: "http://api.test", tokenStorage, adapter }),
    respond,
    refuse: (route, ...refusal) => respond(route, buildRefusal(...refusal)),
    /** Fails without a response, as a lost connection or, with "ECONNABORTED", a timeout does. */
    fail: (route, code = "ERR_NETWORK") =>
      respond(route, () => Promise.reject(new AxiosError("No response", code))),
    /** Never answers. */
    delay: (route) => respond(route, createDeferred().promise),
    listRequests: (route) => requests.filter((request) => request.route === route),
    getStoredTokens: () => storedTokens,
  };
}
