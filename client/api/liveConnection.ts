import type { ApiClient } from "./client";

const CLOSE_UNAUTHENTICATED = 4401;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
/** The server sends a heartbeat every 25 s. A socket can die without a close event. */
const IDLE_TIMEOUT_MS = 60_000;

type LiveMessage = { type: "ready" | "heartbeat" } | { type: "stale"; paths: string[] };

type LiveHandlers = {
  /** Runs after each connection. The events sent before it are lost. */
  onReady(): void;
  onStale(apiPaths: string[]): void;
};

/** Exponential backoff, with jitter so that a server restart does not synchronise every client. */
function computeRetryDelayMs(failureCount: number) {
  const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random());
}

/** Keeps a socket open, reconnecting as needed, until the returned function is called. */
export function openLiveConnection(api: ApiClient, { onReady, onStale }: LiveHandlers) {
  let socket: WebSocket | undefined;
  /** The idle timeout while there is a socket, and the retry delay while there is none. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function closeSocket() {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function scheduleReconnection() {
    closeSocket();
    timer = setTimeout(openSocket, computeRetryDelayMs(failureCount++));
  }

  function restartIdleTimeout() {
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnection, IDLE_TIMEOUT_MS);
  }

  function handleMessage(message: LiveMessage) {
    restartIdleTimeout();
    if (message.type === "stale") onStale(message.paths);
    if (message.type === "ready") {
      failureCount = 0;
      onReady();
    }
  }

  function handleClose(code?: number) {
    // Any request refreshes an expired token, or returns to Sign-in if the session has ended.
    if (code === CLOSE_UNAUTHENTICATED) api.sendRequest("get", "/me", {}).catch(() => undefined);
    scheduleReconnection();
  }

  function openSocket() {
    const newSocket = new WebSocket(`${api.baseUrl.replace(/^http/, "ws")}/live`);
    newSocket.onopen = async () => {
      const tokens = await api.tokenManager.getTokens();
      if (socket === newSocket) socket.send(JSON.stringify({ accessToken: tokens?.accessToken }));
    };
    newSocket.onmessage = (event) => handleMessage(JSON.parse(event.data));
    newSocket.onclose = (event) => handleClose(event.code);
    socket = newSocket;
    restartIdleTimeout();
  }

  openSocket();
  return closeSocket;
}
