import type { Schema } from "./types";

export type Tokens = Pick<Schema<"Session">, "accessToken" | "refreshToken">;

export type TokenStorage = {
  load(): Promise<Tokens | null>;
  save(tokens: Tokens | null): Promise<void>;
};

type TokenManagerOptions = {
  storage: TokenStorage;
  requestRefresh(refreshToken: string): Promise<Tokens>;
};

/** Holds the current tokens and lets parallel requests share one refresh. */
export function createTokenManager({ storage, requestRefresh }: TokenManagerOptions) {
  let currentTokens: Promise<Tokens | null> | undefined;
  let refreshInFlight: Promise<void> | undefined;
  let sessionIndex = 0;

  function getTokens() {
    currentTokens ??= storage.load();
    return currentTokens;
  }

  async function storeTokens(session: Tokens | null) {
    const tokens = session && {
      accessToken: session.accessToken,
      refreshToken: session.refreshToken,
    };
    currentTokens = Promise.resolve(tokens);
    await storage.save(tokens);
  }

  /** Starts or, with null, ends a session. Requests of the previous one can no longer refresh. */
  function replaceSession(session: Tokens | null) {
    sessionIndex += 1;
    refreshInFlight = undefined;
    return storeTokens(session);
  }

  async function exchangeRefreshToken(refreshToken: string) {
    const startedInSession = sessionIndex;
    try {
      const tokens = await requestRefresh(refreshToken);
      if (startedInSession === sessionIndex) await storeTokens(tokens);
    } finally {
      if (startedInSession === sessionIndex) refreshInFlight = undefined;
    }
  }

  /** Replaces rejectedTokens, unless another request has already done so. */
  async function refreshTokens(rejectedTokens: Tokens) {
    if ((await getTokens()) !== rejectedTokens) return;
    refreshInFlight ??= exchangeRefreshToken(rejectedTokens.refreshToken);
    await refreshInFlight;
  }

  return { getTokens, replaceSession, refreshTokens, getSessionIndex: () => sessionIndex };
}
