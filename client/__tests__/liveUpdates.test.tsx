import { focusManager } from "@tanstack/react-query";
import { act, screen } from "expo-router/testing-library";

import { buildList, createDeferred, TEST_TOKENS } from "@/test/fakeApi";
import { FakeWebSocket } from "@/test/FakeWebSocket";
import { createParentApi, PUPIL } from "@/test/fixtures";
import { advanceTimers, pressControl, renderApp } from "@/test/renderApp";

function getLatestSocket() {
  return FakeWebSocket.instances.at(-1);
}

/** Renders Home with 2 outstanding books, after which the server has 1. */
async function renderStaleHome() {
  const api = createParentApi();
  renderApp("/", { api });
  await screen.findByText("2 outstanding");
  await advanceTimers(100);
  api.respond("GET /pupils", buildList([{ ...PUPIL, outstandingCount: 1 }]));
  return api;
}

test("the access token is in the first message and not in the URL", async () => {
  await renderStaleHome();

  await getLatestSocket().emitOpen();

  expect(getLatestSocket().url).toBe("ws://api.test/live");
  expect(getLatestSocket().sentMessages).toEqual([{ accessToken: TEST_TOKENS.accessToken }]);
});

test.each([
  ["a close event", () => getLatestSocket().emitClose(1006), 1500],
  ["a missing heartbeat", () => undefined, 61_500],
])("%s causes a reconnection and a refetch", async (_name, interrupt, delayMs) => {
  await renderStaleHome();

  interrupt();
  await advanceTimers(delayMs);
  await act(async () => FakeWebSocket.instances[1].emitMessage({ type: "ready" }));

  expect(await screen.findByText("1 outstanding")).toBeOnTheScreen();
});

test("the socket closes in the background and reopens in the foreground", async () => {
  await renderStaleHome();

  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));

  expect(FakeWebSocket.instances.map((socket) => socket.isClosed)).toEqual([true, false]);
});

test("a revoked session returns to Sign-in", async () => {
  const api = await renderStaleHome();
  api.refuse("GET /me", 401, "unauthenticated");
  api.refuse("POST /auth/refresh", 401, "unauthenticated");

  await act(async () => getLatestSocket().emitClose(4401));

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

test("an event is deferred until an optimistic mutation settles", async () => {
  const api = createParentApi();
  const markResponse = createDeferred();
  api.respond("PUT /pupils/pupil-1/owned-marks/maths", markResponse.promise);
  renderApp("/pupils/pupil-1", { api });
  await pressControl("Already have Mathematics 4", "checkbox");
  const requestCount = api.listRequests("GET /licences").length;

  await act(async () => getLatestSocket().emitMessage({ type: "stale", paths: ["/licences"] }));
  expect(api.listRequests("GET /licences")).toHaveLength(requestCount);

  markResponse.resolve();
  await advanceTimers(100);
  expect(api.listRequests("GET /licences")).toHaveLength(requestCount + 1);
});
